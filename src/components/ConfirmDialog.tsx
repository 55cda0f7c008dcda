import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useAnimatedProgress} from '../theme/motion';
import {radius, spacing} from '../theme/tokens';
import {Backdrop} from './Backdrop';
import {Button} from './Button';
import {OverlayLayer} from './OverlayLayer';
import {Text} from './Text';
import type {ConfirmOptions} from './useConfirm';

interface Props extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Rendered by OverlayProvider; screens call useConfirm. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: Props) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const {progress} = useAnimatedProgress(1, {initialValue: 0});
  const scale = progress.interpolate({inputRange: [0, 1], outputRange: [0.94, 1]});
  const declineConfirmation = () => onAnswer(false);

  return (
    <OverlayLayer label={title} onRequestClose={declineConfirmation}>
      <View style={styles.container}>
        <Backdrop opacity={progress} onPress={declineConfirmation} />
        <Animated.View style={[styles.dialog, {transform: [{scale}]}]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="sheetTitle">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
            <View style={styles.actions}>
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="secondary"
                onPress={declineConfirmation}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
    dialog: {
      width: '100%',
      maxWidth: 420,
      maxHeight: '85%',
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {gap: spacing.sm, padding: spacing.xl},
    // Stacked buttons have the confirmation on top, as in a sheet.
    actions: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10, marginTop: spacing.lg},
    action: {flexGrow: 1},
  }),
);
