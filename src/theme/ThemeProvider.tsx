import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {darkTheme, lightTheme} from './themes';
import {ReducedMotionProvider} from './useReducedMotion';

export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';

  return (
    <ReducedMotionProvider>
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ReducedMotionProvider>
  );
}
