const ES_MODULE_PACKAGES = ['mobx', 'lucide-react-native', '@scure', '@shopify/flash-list'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const BABEL_PRESET = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] });

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  // The platform presets name no Babel preset, and Metro needs no babel.config.js.
  const [transformer, options] = transform[SOURCE_PATTERN];
  const babel = [transformer, { ...options, presets: [BABEL_PRESET] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    // expo-font imports expo-asset without declaring it. Metro looks among Expo's packages too.
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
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
  // The first test of a run also compiles the whole app.
  testTimeout: 180_000,
};
