const path = require('node:path');

const screens = ['pages', 'components'].map((folder) => path.join(__dirname, 'src', folder));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // It memoises each component, so that a move of the slider renders only what changed. It must come first.
    ['babel-plugin-react-compiler', { sources: screens }],
    // zod uses `export * as`, which React Native's preset leaves for Metro to reject.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
