import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const SCRIPT_FILE = /\.[jt]sx?$/;
const LIBRARY_WITHOUT_WORKLETS =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|sortables)\/)/;
const WORKLET_MARKER = /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/;

/** Compiles worklets, which Metro does through Babel and vite-plugin-rnw does not. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: SCRIPT_FILE, exclude: LIBRARY_WITHOUT_WORKLETS },
        code: WORKLET_MARKER,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          retainLines: true,
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  plugins: [createWorkletsPlugin(), rnw()],
  optimizeDeps: { rolldownOptions: { plugins: [createWorkletsPlugin()] } },
  server: { port: 5173, strictPort: true },
});
