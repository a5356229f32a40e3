import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The libraries' own web builds come first. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARIES = /react-native-(reanimated|worklets|gesture-handler)/;
const MODULE_TYPES = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Runs the Babel plugin that Metro runs for the phone. Without it, animations do nothing. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      const usesWorklets = WORKLET_LIBRARIES.test(
        filename.includes('node_modules') ? filename : code,
      );
      if (!usesWorklets || !/\.(js|tsx?)$/.test(filename)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: resolvePath('.'),
    publicDir: resolvePath('../../src/assets/fonts'),
    define,
    plugins: [createWorkletsPlugin(), react()],
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
    build: {
      outDir: resolvePath('../../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: resolvePath('app.html'),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
});
