const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function buildProject(platform) {
  // Jest does not accept `watchPlugins` in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile', '<rootDir>/dev'],
    testMatch: ['**/*.test.{js,jsx}'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
