import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const ANIMATIONS = {
  springIn: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.8 }] },
      '70%': { opacity: 1, transform: [{ scale: 1.02 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDuration: 220,
    animationTimingFunction: 'ease-out',
  },
  dropIn: {
    animationName: {
      from: { transform: [{ translateY: -120 }] },
      to: { transform: [{ translateY: 0 }] },
    },
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  ripple: {
    animationName: {
      from: { opacity: 0.7, transform: [{ scale: 0.45 }] },
      to: { opacity: 0, transform: [{ scale: 1 }] },
    },
    animationDuration: 1800,
    animationTimingFunction: 'ease-out',
    animationIterationCount: 'infinite',
  },
} satisfies Record<string, CSSAnimationProperties>;

/** The style for an `Animated.View`, or none when the user has asked for less motion. */
export function useMotion(name: keyof typeof ANIMATIONS): CSSAnimationProperties | undefined {
  return useReducedMotion() ? undefined : ANIMATIONS[name];
}
