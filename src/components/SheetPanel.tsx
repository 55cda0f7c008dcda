import {useState, type ReactNode} from 'react';
import {Animated, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useAnimatedProgress} from '../theme/motion';
import {contentWidths, radius, sizes, spacing} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';
import {Backdrop} from './Backdrop';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

export interface SheetContentProps extends SheetHeaderProps {
  /** Stays fixed under the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * For children that contain their own list: they are not wrapped in a scroll view, and the sheet
   * takes its full height, so that it does not resize as the list is filtered.
   */
  hasOwnList?: boolean;
  children: ReactNode;
}

interface Props extends SheetContentProps {
  isOpen: boolean;
  onRequestClose: () => void;
  /** Called when the exit animation ends. */
  onClosed: () => void;
}

/** The backdrop and draggable panel shared by Sheet and ModalSheet. */
export function SheetPanel({
  isOpen,
  onRequestClose,
  onClosed,
  footer,
  hasOwnList = false,
  children,
  ...headerProps
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const windowHeight = useWindowDimensions().height;
  const [panelHeight, setPanelHeight] = useState(windowHeight);
  const [scrollViewHeight, setScrollViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const {progress, animateToTarget} = useAnimatedProgress(isOpen ? 1 : 0, {
    initialValue: 0,
    onFinish: isOpen ? undefined : onClosed,
  });

  const dragConfig: PanGestureConfig = {
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => progress.setValue(1 - Math.max(translationY, 0) / panelHeight),
    onDeactivate: ({translationY, velocityY, canceled}) => {
      // The panel returns in case the request is refused; the exit animation replaces this one.
      animateToTarget();
      if (!canceled && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        onRequestClose();
      }
    },
  };
  const isDraggable = isOpen && !isDesktop;
  // A drag on content that scrolls belongs to its scroll view.
  const isContentScrollable =
    hasOwnList || Math.round(contentHeight) > Math.round(scrollViewHeight);
  const headerGesture = usePanGesture({...dragConfig, enabled: isDraggable});
  const contentGesture = usePanGesture({
    ...dragConfig,
    enabled: isDraggable && !isContentScrollable,
  });

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isDesktop ? spacing.xl : panelHeight, 0],
  });

  // The only gesture root of the app: here it keeps the library out of the first web download.
  return (
    <GestureHandlerRootView>
      <Backdrop opacity={progress} isAccessible={!isDesktop} onPress={onRequestClose} />
      <KeyboardAvoidingArea>
        <View
          style={[
            styles.container,
            isDesktop && styles.dialogContainer,
            {paddingTop: insets.top + spacing.xxl},
          ]}
        >
          <Animated.View
            onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
            style={[
              styles.panel,
              isDesktop && [styles.dialog, {opacity: progress}],
              hasOwnList && styles.fullHeight,
              {paddingBottom: insets.bottom, transform: [{translateY}]},
            ]}
          >
            <GestureDetector gesture={headerGesture}>
              <View collapsable={false}>
                <SheetHeader {...headerProps} onRequestClose={onRequestClose} />
              </View>
            </GestureDetector>
            <GestureDetector gesture={contentGesture} userSelect="auto" enableContextMenu>
              <View collapsable={false} style={styles.body}>
                {hasOwnList ? (
                  <View style={styles.listContent}>{children}</View>
                ) : (
                  <ScrollView
                    scrollEnabled={isContentScrollable}
                    keyboardShouldPersistTaps="handled"
                    onLayout={event => setScrollViewHeight(event.nativeEvent.layout.height)}
                    onContentSizeChange={(_width, height) => setContentHeight(height)}
                    contentContainerStyle={styles.scrollContent}
                  >
                    {children}
                  </ScrollView>
                )}
                {footer ? (
                  <View style={[styles.footer, isContentScrollable && styles.dividedFooter]}>
                    {footer}
                  </View>
                ) : null}
              </View>
            </GestureDetector>
          </Animated.View>
        </View>
      </KeyboardAvoidingArea>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    dialogContainer: {justifyContent: 'center', paddingBottom: spacing.xxl},
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: contentWidths.narrow,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      outlineStyle: 'solid',
      outlineWidth: 1,
      outlineColor: colors.border,
      backgroundColor: colors.background,
    },
    dialog: {maxWidth: sizes.dialog, maxHeight: 780, borderRadius: radius.sheet},
    fullHeight: {flexGrow: 1},
    body: {flexGrow: 1, flexShrink: 1},
    listContent: {
      flex: 1,
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.screen,
    },
    scrollContent: {
      gap: spacing.lg,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.screen,
      paddingBottom: spacing.screen,
    },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.screen,
      paddingBottom: spacing.lg,
    },
    dividedFooter: {paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border},
  }),
);
