/** Packages that ship untranspiled code or only ES modules. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'nativewind',
  'firebase',
  '@firebase',
  'nanoid',
  'kdbush',
  'supercluster',
  'p-timeout',
  'react-error-boundary',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const scriptTransform = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/emptyStylesheet.ts' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
  };
}

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(createProject) };
