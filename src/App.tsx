import {useEffect, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ScreenNoticeContext} from './components/Screen';
import {OfflineNotice} from './features/offline/OfflineNotice';
import {Navigation} from './navigation/Navigation';
import {ServicesProvider} from './services/ServicesProvider';
import type {Services} from './services/types';
import {StoreProvider} from './state/StoreProvider';
import {bootstrapStore, type AppStore} from './store';
import {ThemeProvider} from './theme/ThemeProvider';

const offlineNotice = <OfflineNotice />;

export function App({services}: {services: Services}) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void bootstrapStore(services).then(setStore);
  }, [services]);

  if (!store) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <StoreProvider store={store}>
          <ThemeProvider>
            <ScreenNoticeContext value={offlineNotice}>
              <Navigation />
            </ScreenNoticeContext>
          </ThemeProvider>
        </StoreProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
