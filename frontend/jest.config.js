// These packages are published as ES modules or as untranspiled source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'any-ascii',
  'nativewind',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
  'robust-predicates',
  'standard-navigation',
];

module.exports = {
  // With an empty cache, the first test also transpiles the modules that load lazily.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty-module.ts' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  })),
};
