import path from 'node:path';
import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../paths';
import { API_PATH } from '../constants';
import { createDevicePlugin } from './createDevicePlugin';

export interface PreviewOptions {
  apiUrl: string;
  inboxUrl: string;
  host: string;
  port: number;
}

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

export function createViteConfig(
  { apiUrl, inboxUrl, host, port }: PreviewOptions,
  mode: 'development' | 'production',
): InlineConfig {
  const proxy = {
    [`${API_PATH}/`]: {
      target: apiUrl,
      rewrite: (url: string) => url.slice(API_PATH.length),
    },
  };
  const listenOptions = { host, port, strictPort: true, proxy };

  return {
    configFile: false,
    mode,
    root: path.join(ROOT_DIRECTORY, 'dev/preview'),
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'error',
    clearScreen: false,
    plugins: [
      react(),
      babel({ presets: [workletsPreset] }),
      createDevicePlugin(inboxUrl),
    ],
    define: { global: 'globalThis', __DEV__: mode === 'development' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    build: { minify: false, reportCompressedSize: false },
    server: listenOptions,
    preview: listenOptions,
  };
}
