import {defineConfig, mergeConfig} from 'vite';
import createProductionConfig from '../../vite.config.mts';

const serverUrl = process.env.KORAK_DEV_SERVER_URL ?? 'http://127.0.0.1:8080';

export default defineConfig(environment =>
  mergeConfig(createProductionConfig(environment), {
    root: 'dev/web',
    publicDir: '../../web/public',
    clearScreen: false,
    server: {
      strictPort: true,
      proxy: {'/api/': {target: serverUrl, ws: true}, '/dev/': serverUrl},
    },
  }),
);
