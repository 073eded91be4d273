const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { getTransformOptions } = require('./transform.config');

const config = getDefaultConfig(__dirname);
// The address is inlined into cached modules, which a build for another server must not reuse.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL}`;
config.transformer.getTransformOptions = getTransformOptions;

module.exports = withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 });
