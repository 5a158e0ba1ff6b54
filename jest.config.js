const ES_MODULE_PACKAGES = ['mobx', 'lucide-react-native', '@scure', '@shopify/flash-list'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = require('jest-expo/jest-preset').transform[SOURCE_PATTERN];

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  // Only jest-expo's default preset finds Expo's Babel preset without a babel.config.js.
  const [transformer, options] = transform[SOURCE_PATTERN];
  const babel = [transformer, { ...babelOptions, ...options }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    transform: { [SOURCE_PATTERN]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // One for each platform. Further workers would compile the same files at the same time.
  maxWorkers: 2,
  // The first test of a run also compiles the whole app.
  testTimeout: 180_000,
};
