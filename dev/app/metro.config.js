const { getTransformOptions } = require('@ferngate/frontend/transform.config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

module.exports = withNativeWind(config, {
  input: require.resolve('@ferngate/frontend/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
