const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'marked',
  'react-error-boundary',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setUpNativeModules.ts',
      '<rootDir>/dev/testing/consoleGuard.ts',
    ],
    globals: { EXPECTED_PLATFORM: platform },
    clearMocks: true,
    testMatch: ['**/*.test.tsx'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.integration.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/dev/testing/integration/globalSetup.ts',
      globalTeardown: '<rootDir>/dev/testing/integration/globalTeardown.ts',
      testMatch: ['**/*.integration.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
