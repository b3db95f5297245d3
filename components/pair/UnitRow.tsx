import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectVehicleByDevice } from '@/store/selectors';
import type { ScanHit } from '@/unit/UnitLink';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { Glyph } from '../shared/Glyph';
import { IconDisc } from '../shared/IconDisc';

const STRONG_DBM = -65;
const FAIR_DBM = -80;
const SIGNAL_TONES = { strong: 'green', fair: 'amber', weak: 'red' } as const;

interface Props {
  unit: ScanHit;
  onPress?(): void;
}

export function UnitRow({ unit, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const savedAs = useAppSelector((state) => selectVehicleByDevice(state, unit.deviceId)?.name);
  const signal = unit.rssi >= STRONG_DBM ? 'strong' : unit.rssi >= FAIR_DBM ? 'fair' : 'weak';
  return (
    <Card
      testID={onPress && 'unit-row'}
      onPress={onPress}
      className="flex-row items-center gap-4 p-4"
    >
      <IconDisc tile icon="hardware-chip" tone="navy" />
      <View className="flex-1 gap-1">
        <AppText variant="value">{unit.name ?? t('pair.unnamedUnit')}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Badge icon="cellular" tone={SIGNAL_TONES[signal]} text={t(`pair.signal.${signal}`)} />
          <AppText variant="small" color="stale">{`${unit.rssi} dBm`}</AppText>
        </View>
        {savedAs ? (
          <AppText variant="small" color="stale">
            {t('pair.savedAs', { name: savedAs })}
          </AppText>
        ) : null}
      </View>
      {onPress && <Glyph name="chevron-forward" color="muted" />}
    </Card>
  );
}
