import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@/domain/vehicle';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSavedPin, type PinNeeded } from '@/hooks/useSavedPin';
import { useToast } from '@/hooks/useToast';
import { selectIsLive } from '@/store/selectors';
import { setValet, valetObstacle } from '@/store/thunks/valet';
import { DialogCard } from '../shared/DialogCard';
import { DialogLayer } from '../shared/DialogLayer';
import { PinCard } from '../shared/PinCard';
import { ActionTile } from './ActionTile';

/** `on` is fixed when the tile is tapped, so that a change meanwhile cannot turn the question round. */
interface Request {
  on: boolean;
  askPin?: PinNeeded;
}

export function ValetTile({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const withSavedPin = useSavedPin(vehicle);
  const inValet = useAppSelector((state) => state.snapshots[vehicle.id]?.unitState === 'valet');
  const live = useAppSelector((state) => selectIsLive(state, vehicle.id));
  const busy = useAppSelector((state) => state.command.kind === 'valet');
  const [request, setRequest] = useState<Request | null>(null);
  const close = (): void => setRequest(null);

  const begin = (): void => {
    const obstacle = dispatch(valetObstacle(vehicle.id, !inValet));
    if (obstacle) toast.fault(obstacle);
    else setRequest({ on: !inValet });
  };

  const dialog = ({ on, askPin }: Request): ReactElement => {
    const title = t(on ? 'valet.enterTitle' : 'valet.leaveTitle');
    const send = (pin: string | null): Promise<void> => dispatch(setValet(vehicle.id, on, pin));
    const confirm = async (): Promise<void> => {
      const ask = await withSavedPin(send);
      setRequest((open) => open && ask && { on, askPin: ask });
    };
    return (
      <DialogLayer name={title} onClose={close}>
        {askPin ? (
          <PinCard
            {...askPin}
            title={title}
            deviceId={vehicle.deviceId}
            onSubmit={(pin) => send(pin).then(close)}
            onClose={close}
          />
        ) : (
          <DialogCard
            icon={on ? 'lock-open' : 'shield-checkmark'}
            title={title}
            text={t(on ? 'valet.enterText' : 'valet.leaveText')}
            actions={[{ text: t('common.confirm'), busy, onPress: confirm }]}
            onClose={close}
          />
        )}
      </DialogLayer>
    );
  };

  return (
    <>
      <ActionTile
        icon="person"
        name={t('valet.title')}
        note={live ? t(inValet ? 'common.on' : 'common.off') : t('tokens.offline')}
        tone={live && inValet ? 'gold' : undefined}
        onPress={begin}
      />
      {request && dialog(request)}
    </>
  );
}
