const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
];

function createProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    // Tests import other workspaces, which Babel would not otherwise transform with this config.
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
