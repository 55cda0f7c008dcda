import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const DURATION_MS = 240;

interface Options {
  /** Defaults to `targetValue`, which means no animation on mount. */
  initialValue?: number;
  onFinish?: () => void;
}

/** Animates `progress` whenever `targetValue` changes; with reduced motion it changes at once. */
export function useAnimatedProgress(
  targetValue: number,
  {initialValue = targetValue, onFinish}: Options = {},
) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(initialValue));
  const notifyFinish = useEffectEvent(() => onFinish?.());

  const createAnimation = useCallback(
    () =>
      Animated.timing(progress, {
        toValue: targetValue,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    [isMotionReduced, progress, targetValue],
  );

  useEffect(() => {
    const animation = createAnimation();
    animation.start(({finished}) => {
      if (finished) {
        notifyFinish();
      }
    });
    return () => animation.stop();
  }, [createAnimation]);

  return {progress, animateToTarget: () => createAnimation().start()};
}
