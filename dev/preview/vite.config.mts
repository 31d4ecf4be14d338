import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship their own `.web.*` files; the app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Without the worklets plugin, animated styles never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(js|tsx?)$/,
      code: /['"]worklet['"]|useAnimated(Style|Reaction|Props|ScrollHandler)\(|useDerivedValue\(/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite',
  plugins: [react(), workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] },
  },
  build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
}));
