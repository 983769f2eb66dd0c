const { NOW } = require('./test/screens/support/now');

const SOURCE = '\\.[jt]sx?$';
const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  '@sentry',
  '@shopify',
  'lucide-react-native',
];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  const [babelJest, options] = transform[SOURCE];
  const babel = [babelJest, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    transform: { [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
    // Metro also looks among Expo's own dependencies, and expo-font counts on that.
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    moduleNameMapper: {
      '^@settings$': '<rootDir>/test/screens/support/settings.ts',
      '^@provider/(.+)/app$': '<rootDir>/test/screens/support/providers/$1.ts',
    },
    // The router puts in a fake clock of its own, which would otherwise start at the real time.
    fakeTimers: { now: NOW },
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  // On a cold cache, the first test of a file also compiles the parts of React Native it uses.
  testTimeout: 120_000,
};
