import {useEffect, useState, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {Spinner} from '../components/Spinner';
import {ScreenFailure} from './ScreenFailure';

/**
 * Loads a screen's code and texts on first use. Unlike React.lazy it can retry a failed download,
 * and it renders a preloaded screen without showing the fallback first.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) {
  let LoadedScreen: ComponentType<Props> | undefined;
  async function loadScreen() {
    if (!LoadedScreen) {
      [LoadedScreen] = await Promise.all([importScreen(), import('../i18n/addAllNamespaces')]);
    }
  }

  function LazyScreen(props: Props) {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      LoadedScreen ? 'loaded' : 'loading',
    );

    useEffect(() => {
      if (status === 'loading') {
        loadScreen().then(
          () => setStatus('loaded'),
          error => {
            console.error('Failed to load a screen module', error);
            setStatus('failed');
          },
        );
      }
    }, [status]);

    if (LoadedScreen) {
      return <LoadedScreen {...props} />;
    }
    if (status === 'failed') {
      return <ScreenFailure onRetry={() => setStatus('loading')} />;
    }
    // Without a background, so that the screen under a loading sheet stays visible.
    return <Spinner style={styles.spinner} />;
  }

  return Object.assign(LazyScreen, {preload: loadScreen});
}

const styles = StyleSheet.create({
  spinner: {flex: 1},
});
