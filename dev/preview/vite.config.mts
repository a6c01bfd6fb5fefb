import path from 'node:path';
import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { CACHE_DIRECTORY } from '../paths';
import { API_PATH } from './constants';
import { createDevicePlugin } from './createDevicePlugin';

// startPreview.ts sets these.
const { PREVIEW_API_URL = '', PREVIEW_INBOX_URL = '' } = process.env;

// ".web.js" selects the rendering libraries' own web builds. The app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Babel is slow, so it runs only on the files that can contain a worklet.
const workletsPreset = defineRolldownBabelPreset({
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: {
    filter: {
      code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
    },
  },
});

export default defineConfig(({ mode }) => ({
  cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
  logLevel: 'error',
  clearScreen: false,
  plugins: [
    react(),
    babel({ presets: [workletsPreset], exclude: /node_modules|\.cache|\0/ }),
    createDevicePlugin(PREVIEW_INBOX_URL),
  ],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { minify: false, reportCompressedSize: false },
  server: {
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: {
        target: PREVIEW_API_URL,
        rewrite: url => url.slice(API_PATH.length),
      },
    },
  },
}));
