import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View, type DimensionValue, type StyleProp, type ViewStyle} from 'react-native';
import {HAS_NATIVE_DRIVER} from '../theme/motion';
import {radius} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {useReducedMotion} from '../theme/useReducedMotion';

const PULSE_DURATION_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block; by default a line of text. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
  style,
}: SkeletonProps) {
  const {colors} = useAppTheme();

  return <View style={[{width, height, borderRadius, backgroundColor: colors.border}, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the skeletons inside it, and exposes them as a single "Loading" element. */
export function SkeletonGroup({children, style}: SkeletonGroupProps) {
  const {t} = useTranslation('components');
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1]});

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, {opacity}]}
    >
      {children}
    </Animated.View>
  );
}
