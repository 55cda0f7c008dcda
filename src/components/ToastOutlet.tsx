import {useContext} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useAnimatedProgress} from '../theme/motion';
import {radius, sizes, spacing} from '../theme/tokens';
import {Button} from './Button';
import {Icon} from './Icon';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {OverlayContext} from './overlayContext';
import {Text} from './Text';

interface Props {
  /** Omitted for the outlet under all layers. */
  layerId?: string;
}

/**
 * Every layer has an outlet and only the top one shows the toast, which keeps the toast above
 * sheets and inside their focus trap.
 */
export function ToastOutlet({layerId}: Props) {
  const styles = useStyles();
  const {toast, hideToast, topLayerId} = useContext(OverlayContext);
  // An action bar is taller than the tab bar, so clearing it clears both.
  const actionBarHeight = sizes.button * useWindowDimensions().fontScale + 2 * spacing.md;
  const marginBottom = useSafeAreaInsets().bottom + actionBarHeight + spacing.md;
  const {progress} = useAnimatedProgress(toast ? 1 : 0);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [spacing.lg, 0]});

  function runAction() {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingArea style={styles.outlet}>
      <Animated.View
        aria-live="polite"
        style={[styles.liveRegion, {marginBottom, transform: [{translateY}]}]}
      >
        {toast && layerId === topLayerId && (
          <View style={[styles.toast, !toast.action && styles.nonInteractive]}>
            {toast.icon ? <Icon path={toast.icon} size={20} tone="inverse" /> : null}
            <Text variant="bodyStrong" tone="inverse" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Button
                label={toast.action.label}
                variant="link"
                tone="inverse"
                onPress={runAction}
                style={styles.action}
              />
            )}
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    outlet: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end'},
    liveRegion: {
      width: '100%',
      maxWidth: sizes.dialog,
      paddingHorizontal: spacing.screen,
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: sizes.input,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.input,
      backgroundColor: colors.inverseSurface,
    },
    nonInteractive: {pointerEvents: 'none'},
    message: {flex: 1, paddingVertical: spacing.md},
    action: {maxWidth: '40%'},
  }),
);
