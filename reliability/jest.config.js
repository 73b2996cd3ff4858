// Plain Node: these tests run the app's stores and services, and no screen.
module.exports = {
  testEnvironment: 'node',
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  testTimeout: 3_600_000,
  verbose: true,
};
