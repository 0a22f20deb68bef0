module.exports = {
  // With the installed version of @babel/runtime, Babel imports its helpers instead of inlining them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: '^7.29.0' }]],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
