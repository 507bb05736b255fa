import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const plainExtensions = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
  '.json',
];

/** Without this pass, animated styles silently never update. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /(app\/src|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
});

export default defineConfig(({mode}) => ({
  root: here('web'),
  plugins: [react(), worklets()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  // React Native libraries ship JSX in .js files.
  optimizeDeps: {
    extensions: ['.jsx'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
}));
