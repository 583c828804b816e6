import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressArcProps extends Pick<PathProps, 'd' | 'stroke' | 'strokeWidth'> {
  /** The length of the path `d`. */
  length: number;
  percent: number;
}

/** Strokes the first `percent` of a path. */
export function ProgressArc({ length, percent, ...pathProps }: ProgressArcProps) {
  const fraction = useAnimatedFraction(percent);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
  }));

  // A round cap would draw a dot at zero length.
  if (percent <= 0) return null;
  return (
    <AnimatedPath
      {...pathProps}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={[length, length * 2]}
      animatedProps={animatedProps}
    />
  );
}
