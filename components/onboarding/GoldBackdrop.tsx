import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/constants/theme';
import { AppText } from '../shared/AppText';
import { Scroller } from '../shared/Scroller';

interface Props {
  /** Goes in the white card. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The gold page of everything that comes before the vehicles. */
export function GoldBackdrop({ children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const raised = { boxShadow: SHADOWS.raised };
  return (
    <View className="flex-1 bg-gold" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -right-24 -top-24 h-96 w-96 rounded-full bg-white/20" />
        <View className="absolute -bottom-32 -left-24 h-96 w-96 rounded-full bg-navy/5" />
      </View>
      <Scroller className="column justify-center gap-6 py-6">
        <View className="items-center gap-3">
          <View className="rounded-dialog bg-white p-4" style={raised}>
            <Image
              aria-hidden
              source={require('@/assets/images/mark.png')}
              style={{ width: 64, height: 64 }}
            />
          </View>
          <AppText variant="action">{t('appName')}</AppText>
        </View>
        <View className="gap-4 rounded-hero bg-white p-6" style={raised}>
          {children}
        </View>
      </Scroller>
      {footer ? <View className="column gap-3 pb-6 pt-2">{footer}</View> : null}
    </View>
  );
}
