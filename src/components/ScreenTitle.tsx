import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {mdiChevronDown} from '../theme/icons.generated';
import {sizes, spacing} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';
import type {Action} from './Button';
import {Icon} from './Icon';
import {ScreenContent} from './ScreenContent';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** A small button above the title that opens a picker. */
  overline?: Action & {icon?: string};
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The large title of a tab. It has its own padding: render it directly inside Screen. */
export function ScreenTitle({title, overline, leading, actions}: Props) {
  const isDesktop = useIsDesktop();

  return (
    <ScreenContent style={isDesktop ? styles.desktopHeader : styles.header}>
      {overline && (
        <Touchable onPress={() => overline.onPress()} style={styles.overline}>
          {overline.icon ? <Icon path={overline.icon} size={14} tone="accent" /> : null}
          <Text variant="overline" tone="accent" style={styles.overlineLabel}>
            {overline.label}
          </Text>
          <Icon path={mdiChevronDown} size={16} tone="accent" />
        </Touchable>
      )}
      <View style={styles.row}>
        {leading}
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  desktopHeader: {paddingTop: spacing.xxl, paddingBottom: spacing.md},
  // The touch target overlaps the padding and the title, so that the label stays close to both.
  overline: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
  overlineLabel: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: sizes.touchTarget},
  title: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
