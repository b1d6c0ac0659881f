const ESM_PACKAGE_PATTERNS = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@ronradtke',
  'expo',
  '@expo',
  'd3-',
  'internmap',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGE_PATTERNS.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    // Metro resolves this entry to its source. The precompiled build that Jest picks has no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupPhoneTests.js'],
    testMatch: [
      '<rootDir>/test/**/*.test.js',
      '<rootDir>/src/{components,screens}/**/*.test.js',
      '<rootDir>/src/services/device/**/*.test.js',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  // The default, one less than the core count, would halve the speed on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'services',
      testEnvironment: 'node',
      transform: { '\\.m?js$': 'babel-jest' },
      testMatch: ['<rootDir>/src/services/**/*.test.js', '<rootDir>/scripts/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
