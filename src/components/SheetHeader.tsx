import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {mdiClose} from '../theme/icons.generated';
import {radius, sizes, spacing} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';
import {Button, type Action} from './Button';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A link beside the title, such as "Clear filters". */
  action?: Action;
}

export function SheetHeader({
  title,
  subtitle,
  action,
  onRequestClose,
}: SheetHeaderProps & {onRequestClose: () => void}) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const isDesktop = useIsDesktop();

  return (
    <View style={[styles.header, isDesktop && styles.desktopHeader]}>
      {!isDesktop && <View style={styles.handle} />}
      <View style={styles.row}>
        <View style={styles.text}>
          <Text
            role="heading"
            aria-level={2}
            variant="sheetTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} variant="link" style={styles.action} />}
        {isDesktop && <IconButton icon={mdiClose} label={t('close')} onPress={onRequestClose} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    header: {gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: 10},
    desktopHeader: {paddingTop: spacing.screen},
    handle: {
      alignSelf: 'center',
      width: 38,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.textSecondary,
      opacity: 0.4,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: sizes.touchTarget,
    },
    text: {flex: 1},
    action: {maxWidth: '50%'},
  }),
);
