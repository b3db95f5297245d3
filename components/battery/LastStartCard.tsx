import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWeakStart } from '@/domain/battery';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatVolts } from '@/utils/format';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';

const VERDICTS = {
  weak: { tone: 'amber', icon: 'warning', word: 'startWeak', text: 'startWeakText' },
  good: { tone: 'green', icon: 'checkmark', word: 'startGood', text: 'startGoodText' },
} as const;

export function LastStartCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const last = useSnapshot(vehicleId, ({ lastStartV }) => ({ lastStartV }));
  const volts = last?.lastStartV ?? null;
  const verdict = volts === null ? null : VERDICTS[isWeakStart(volts) ? 'weak' : 'good'];
  return (
    <Card testID="last-start" className="gap-1 p-5">
      <AppText variant="label" color="stale" role="heading">
        {t('battery.lastStart')}
      </AppText>
      {verdict && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="headline" color={last?.live ? 'navy' : 'muted'}>
            {formatVolts(volts)}
          </AppText>
          <Badge
            icon={verdict.icon}
            tone={last?.live ? verdict.tone : 'grey'}
            text={t(`battery.${verdict.word}`)}
          />
        </View>
      )}
      <AppText color="muted">{t(`battery.${verdict?.text ?? 'noStart'}`)}</AppText>
    </Card>
  );
}
