import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS, RADII } from '@/constants/theme';
import { useMotion } from './motion';

interface Props {
  height: number;
  width?: DimensionValue;
  onNavy?: boolean;
}

export function Skeleton({ height, width = '100%', onNavy }: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = COLORS[onNavy ? 'muted' : 'line'];
  const borderRadius = Math.min(height / 3, RADII.card);
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ height, width, borderRadius, backgroundColor }, useMotion('pulse')]}
    />
  );
}
