import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FormScreen} from '../../../components/FormScreen';
import {Logo} from '../../../components/Logo';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

// In a shorter window the logo would push the submit button under the keyboard.
const MIN_HEIGHT_WITH_LOGO = 740;

export function SignInLayout({onBack, children}: PropsWithChildren<{onBack: () => void}>) {
  const isDesktop = useIsDesktop();
  const {height} = useWindowDimensions();
  return (
    <FormScreen header={<ScreenHeader onBack={onBack} />}>
      <View style={[styles.column, isDesktop && styles.desktopColumn]}>
        {(isDesktop || height >= MIN_HEIGHT_WITH_LOGO) && <Logo />}
        {children}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.lg},
  desktopColumn: {maxWidth: 480, paddingTop: spacing.xl},
});
