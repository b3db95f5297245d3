import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { needsOwner } from '@/domain/faults';
import type { Vehicle } from '@/domain/vehicle';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectDisconnectCause } from '@/store/selectors';
import { reconnect } from '@/store/thunks/connection';
import { pairVehicle } from '@/store/thunks/pairing';
import { Banner } from '../shared/Banner';
import { BluetoothBanner } from '../shared/BluetoothBanner';
import { DialogLayer } from '../shared/DialogLayer';
import { PinCard } from '../shared/PinCard';

/** Why there is no connection and the way out, when waiting will not mend it. */
export function ConnectionTrouble({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cause = useAppSelector((state) => selectDisconnectCause(state, vehicle.id));
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const title = t('connection.signInAgain');
  const action =
    cause === 'keyRefused'
      ? { text: t('connection.enterPin'), onPress: () => setAsking(true) }
      : { text: t('common.retry'), onPress: () => dispatch(reconnect()) };

  return (
    <>
      <BluetoothBanner />
      {cause && needsOwner(cause) && (
        <Banner tone="red" icon="alert-circle" text={t(`faults.${cause}`)} action={action} />
      )}
      {asking && (
        <DialogLayer name={title} onClose={close}>
          <PinCard
            title={title}
            purpose="pairing"
            deviceId={vehicle.deviceId}
            onSubmit={(pin) => dispatch(pairVehicle({ ...vehicle, pin })).then(close)}
            onClose={close}
          />
        </DialogLayer>
      )}
    </>
  );
}
