import {Animated, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useAnimatedProgress} from '../theme/motion';
import {radius} from '../theme/tokens';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Only the indicator: SwitchRow makes the whole row the control. */
export function Switch({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  const {progress} = useAnimatedProgress(isOn ? 1 : 0);
  const translateX = progress.interpolate({inputRange: [0, 1], outputRange: [0, MAX_THUMB_OFFSET]});

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, {transform: [{translateX}]}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    trackOn: {backgroundColor: colors.primary},
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.textSecondary,
    },
    thumbOn: {backgroundColor: colors.onPrimary},
  }),
);
