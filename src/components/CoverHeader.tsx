import {useContext, useId, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useAnimatedProgress} from '../theme/motion';
import {spacing} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {BackButton} from './BackButton';
import {ScreenNoticeContext} from './Screen';
import {ScreenContent} from './ScreenContent';
import {Text} from './Text';

function StatusBarScrim({height}: {height: number}) {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.scrim} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.scrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface Props {
  title: string;
  /** Whether the background and `title` are shown. */
  isSolid: boolean;
  onBack: () => void;
  actions?: ReactNode;
}

export function CoverHeader({title, isSolid, onBack, actions}: Props) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const {progress: opacity} = useAnimatedProgress(isSolid ? 1 : 0);

  return (
    <View style={[styles.header, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      {top > 0 && <StatusBarScrim height={top + spacing.xxl} />}
      <Animated.View style={[styles.layer, styles.background, {opacity}]} />
      {notice}
      <ScreenContent style={styles.row}>
        <BackButton variant="floating" onPress={onBack} />
        <Animated.View aria-hidden style={[styles.title, {opacity}]}>
          {isSolid && (
            <Text variant="header" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </Animated.View>
        {actions}
      </ScreenContent>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    header: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
    layer: {position: 'absolute', inset: 0},
    background: {
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm},
    title: {flex: 1},
  }),
);
