import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';
import {BackButton} from './BackButton';
import {ScreenContent} from './ScreenContent';
import {ScreenTitle} from './ScreenTitle';
import {Text} from './Text';

interface Props {
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The header of a stack screen. It has its own padding: render it directly inside Screen. */
export function ScreenHeader({title, onBack, actions}: Props) {
  const isDesktop = useIsDesktop();
  const backButton = onBack && <BackButton onPress={onBack} />;

  if (isDesktop && title) {
    return <ScreenTitle title={title} leading={backButton} actions={actions} />;
  }
  return (
    <ScreenContent style={[styles.header, isDesktop && styles.desktopHeader]}>
      <View style={styles.side}>{backButton}</View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="header"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{actions}</View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  desktopHeader: {paddingTop: spacing.xxl},
  side: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  title: {flex: 1},
});
