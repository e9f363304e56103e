import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Without this transform Reanimated's animations freeze, with no error. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, id) {
    if (id.includes('node_modules') || !source.includes('react-native-reanimated')) return null;
    const result = await babel.transformAsync(source, {
      filename: id,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

const paperPressable: Plugin = {
  name: 'paper-pressable',
  enforce: 'pre',
  resolveId: (source, importer) =>
    source === './Pressable' && importer?.includes('react-native-paper') ? here('PaperPressable.tsx') : null,
};

export default defineConfig(({ mode }) => ({
  root: here('.'),
  plugins: [worklets, paperPressable, react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Its build is CommonJS, whose default export an ES module would receive as an object.
      { find: /^@react-native-community\/slider$/, replacement: '@react-native-community/slider/src/Slider' },
    ],
  },
  // One bundle, as on the phone; it is served from loopback.
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // Fixed names, so that a running demo serves a new build.
    rolldownOptions: {
      output: { entryFileNames: 'assets/app.js', assetFileNames: 'assets/[name][extname]' },
    },
  },
}));
