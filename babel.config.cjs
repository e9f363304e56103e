module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which React Native's preset leaves for Metro to reject.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
