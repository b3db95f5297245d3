import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOKEN_SLOTS, type Token } from '@/domain/tokens';
import { Announced } from '../shared/Announced';
import { AppText } from '../shared/AppText';

const SlotBar = memo(function SlotBar({ used }: { used: boolean }): ReactElement {
  return <View className={`h-2 flex-1 rounded-full ${used ? 'bg-gold' : 'bg-navyLine'}`} />;
});

export function SlotsSummary({ tokens }: { tokens: Token[] }): ReactElement {
  const { t } = useTranslation();
  const text = t('tokens.slotsUsed', { used: tokens.length });
  return (
    <View className="gap-3 rounded-dialog bg-navy p-5">
      <Announced text={text}>
        <AppText variant="figure" color="white">
          {text}
        </AppText>
      </Announced>
      <View className="flex-row gap-1.5">
        {Array.from({ length: TOKEN_SLOTS }, (_, index) => (
          <SlotBar key={index} used={tokens.some(({ slot }) => slot === index + 1)} />
        ))}
      </View>
      {tokens.length > 1 && (
        <AppText variant="small" color="mutedOnNavy">
          {t('tokens.nearHelp')}
        </AppText>
      )}
    </View>
  );
}
