const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = {
  ...getDefaultConfig(__dirname),
  // The address is inlined into cached modules, which a build for another server must not reuse.
  cacheVersion: `api:${process.env.EXPO_PUBLIC_API_URL}`,
};

module.exports = withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 });
