import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSession } from '@/domain/parking';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSessions } from '@/store/selectors';
import { ActionTile } from './ActionTile';

interface Props {
  vehicleId: string;
  onPress(): void;
}

export function ParkingTile({ vehicleId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const running = useAppSelector((state) => !!openSession(selectSessions(state, vehicleId)));
  return (
    <ActionTile
      icon="stopwatch"
      name={t('parking.title')}
      note={t(running ? 'parking.running' : 'parking.idle')}
      tone={running ? 'navy' : undefined}
      onPress={onPress}
    />
  );
}
