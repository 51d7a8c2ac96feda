const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  'd3-',
  'internmap',
  'quickselect',
  'uuid',
  'i18n-js',
  'make-plural',
  'react-error-boundary',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Renders the app under a platform's preset. Matches `*.test.tsx` and `*.<platform>.test.tsx` only. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.tsx$`],
    testEnvironment: '<rootDir>/test/setup/platformEnvironment.js',
    transform: { '\\.mjs$': 'babel-jest' },
    // Metro bundles this source. Jest would pick a prebuilt copy whose callbacks are not worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.tsx'],
  };
}

module.exports = {
  testTimeout: 120000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/nodeEnvironment.js',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(ts|tsx|js|mjs)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
