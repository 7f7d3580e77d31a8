// Without this, jest-expo replaces fetch with a stub and tests cannot reach the simulator.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/test-results', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{src,__integration__}/**/*.test.tsx',
      '<rootDir>/src/adapters/**/*.test.ts',
    ],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,protocol,plugins,dev}/**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/adapters/',
        '<rootDir>/dev/backend/',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
