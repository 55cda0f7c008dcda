import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEV_SERVER_PORT = 8080;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The Go dev server runs on the machine from which Metro served this bundle. */
export function getDevServerUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const [, host = 'localhost'] =
    /^https?:\/\/([^:/]+)/.exec(sourceCode.getConstants().scriptURL) ?? [];
  return `http://${host}:${DEV_SERVER_PORT}`;
}
