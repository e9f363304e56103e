import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** The phone's Babel plugins. Without them Reanimated's animations freeze, with no error. */
const phonePlugins: Plugin = {
  name: 'phone-plugins',
  enforce: 'pre',
  async transform(source, id) {
    if (!id.startsWith(here('../src/')) || !/\.tsx?$/.test(id)) return null;
    const result = await babel.transformAsync(source, {
      filename: id,
      configFile: false,
      parserOpts: { plugins: id.endsWith('x') ? ['jsx', 'typescript'] : ['typescript'] },
      plugins: createRequire(import.meta.url)('../babel.config.cjs').plugins,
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
  plugins: [phonePlugins, paperPressable, react()],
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
