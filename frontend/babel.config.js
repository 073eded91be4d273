module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Expo's `experiments.reactCompiler` would override the options in transform.config.js.
    plugins: ['babel-plugin-react-compiler'],
  };
};
