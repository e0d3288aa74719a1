import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// This selects the renderer and nothing else. phone.tsx hands the fakes to the app.
export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: ['index.html', 'phone.html', 'watch.html'] },
  },
}));
