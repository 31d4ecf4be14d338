const { BUILD_VARIABLE_NAMES } = require('./buildVariables');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      test: fileName => /native[\\/]buildConfiguration\.ts$/.test(fileName ?? ''),
      plugins: [['transform-inline-environment-variables', { include: BUILD_VARIABLE_NAMES }]],
    },
  ],
};
