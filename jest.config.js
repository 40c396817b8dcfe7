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
  'uqr',
  'kdbush',
  'supercluster',
  'p-timeout',
  'react-error-boundary',
];

/** The key of the preset's Babel transform. */
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  // As in the phone bundles, Babel keeps the syntax that Hermes supports.
  const scriptTransform = [transformer, { caller: { ...caller, engine: 'hermes' } }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/emptyStylesheet.ts' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
  };
}

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(createProject) };
