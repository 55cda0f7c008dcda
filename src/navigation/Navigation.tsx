import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayProvider} from '../components/OverlayProvider';
import {SocketConnection} from '../features/live/SocketConnection';
import {NotificationListener} from '../features/notifications/NotificationListener';
import {useServices} from '../services/ServicesProvider';
import {useIsDesktop} from '../theme/useIsDesktop';
import {useNavigationTheme} from '../theme/useNavigationTheme';
import {createLinking} from './linking';
import {RootStack} from './RootStack';
import {ScreenPreloader} from './ScreenPreloader';
import {Sidebar} from './Sidebar';

const documentTitle = {
  formatter: (options?: {title?: string}) =>
    options?.title ? `${options.title} · Korak` : 'Korak',
};

export function Navigation() {
  const {serverUrl} = useServices();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  const theme = useNavigationTheme();
  const isDesktop = useIsDesktop();
  const containerRef = useNavigationContainerRef();
  const [currentRouteName, setCurrentRouteName] = useState<string>();

  function trackCurrentRoute() {
    setCurrentRouteName(containerRef.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      ref={containerRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={trackCurrentRoute}
      onStateChange={trackCurrentRoute}
    >
      <OverlayProvider>
        <View style={styles.row}>
          {isDesktop && <Sidebar currentRouteName={currentRouteName} />}
          <View role="main" style={styles.main}>
            <RootStack />
          </View>
        </View>
        <ScreenPreloader />
        <SocketConnection />
        {currentRouteName !== undefined && <NotificationListener />}
      </OverlayProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
});
