module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and formatjs use syntax that the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // Jest runs CommonJS, where import() is unavailable.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
});
