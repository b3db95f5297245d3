import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS } from '@/constants/theme';
import type { GlyphName } from './Glyph';
import { IconDisc } from './IconDisc';
import { useMotion } from './motion';

const SIZE = 168;
const RING = {
  position: 'absolute',
  width: SIZE,
  height: SIZE,
  borderRadius: SIZE / 2,
  backgroundColor: COLORS.gold,
  opacity: 0.15,
} as const;

export function SearchRing({ icon }: { icon: GlyphName }): ReactElement {
  const ripple = useMotion('ripple');
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Animated.View style={[RING, ripple]} />
      <Animated.View style={[RING, ripple && { ...ripple, animationDelay: -900 }]} />
      <IconDisc icon={icon} tone="navy" size={76} />
    </View>
  );
}
