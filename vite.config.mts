import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
  root: 'web',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production')},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  // Inlined assets would add React Navigation's unused header icons to the first download.
  build: {outDir: '../dist/web', emptyOutDir: true, assetsInlineLimit: 0},
}));
