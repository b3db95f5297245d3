import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Token } from '@/domain/tokens';
import type { Vehicle } from '@/domain/vehicle';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { selectTokenBook } from '@/store/selectors';
import { revokeToken } from '@/store/thunks/tokens';
import { tokenName } from '@/utils/format';
import { Banner } from '../shared/Banner';
import { PinCard } from '../shared/PinCard';

interface Props {
  vehicle: Vehicle;
  token: Token;
  title: string;
  onClose(): void;
}

export function RemoveCard({ vehicle, token, title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const last = useAppSelector((state) =>
    selectTokenBook(state, vehicle.id).tokens.every((one) => one.tokenSerial === token.tokenSerial),
  );
  const remove = async (pin: string): Promise<void> => {
    await dispatch(revokeToken(vehicle.id, token, pin));
    onClose();
    toast.done(t('tokens.removed', { name: tokenName(token) }));
  };
  return (
    <PinCard
      danger
      title={title}
      text={t('tokens.removeText', { slot: token.slot, serial: token.tokenSerial })}
      deviceId={vehicle.deviceId}
      onSubmit={remove}
      onClose={onClose}
    >
      {last && <Banner tone="red" icon="warning" text={t('tokens.removeLast')} />}
    </PinCard>
  );
}
