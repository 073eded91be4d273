/**
 * Leaves ES modules to Babel, as React Native's own Metro config does. Expo's transform emits a
 * getter function for each export, which adds about 0.4 MB to a Hermes bundle.
 */
async function getTransformOptions() {
  return { transform: { experimentalImportSupport: false, inlineRequires: false } };
}

module.exports = { getTransformOptions };
