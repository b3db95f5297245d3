import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../shared/AppText';
import { RoundButton } from '../shared/RoundButton';

export function VehiclesHeader({ onSettings }: { onSettings(): void }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="-mb-14 rounded-b-hero bg-gold pb-18" style={{ paddingTop: top }}>
      <View className="column gap-3 pt-4">
        <View className="flex-row items-center gap-2">
          <AppText variant="action" className="flex-1">
            {t('appName')}
          </AppText>
          <RoundButton
            icon="settings"
            tone="white"
            name={t('appSettings.title')}
            onPress={onSettings}
          />
        </View>
        <AppText variant="headline" role="heading">
          {t('vehicles.headline')}
        </AppText>
      </View>
    </View>
  );
}
