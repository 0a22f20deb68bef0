const ES_MODULE_PACKAGES = 'feedsmith|trousse|entities';
const REACT_NATIVE_PACKAGES =
  '@react-native[^/]*|react-native[^/]*|@react-navigation|standard-navigation|lucide-react-native|@reduxjs|react-redux|immer';

/** `*.test.ts` runs in plain Node; `*.test.tsx` renders React Native with the platform set to Android. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    {
      displayName: 'android',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.js'],
      transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './mobile/babel.config.js' }] },
      transformIgnorePatterns: [
        `node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})/)`,
      ],
    },
  ],
};
