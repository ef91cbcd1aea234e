import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Animates the opacity of a skeleton's shapes, unless Reduce Motion is on. */
export function PulsingView({ style, children }: PropsWithChildren<{ style: ViewStyle }>): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && PULSE_ANIMATION]}>{children}</Animated.View>;
}
