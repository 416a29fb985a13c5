const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'server',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/server/**/*.test.ts'],
  // Google's libraries are large, and load as they are.
  transformIgnorePatterns: ['/node_modules/(@?firebase|@?google|@grpc|protobufjs|jsrsasign)'],
  testTimeout: 120_000,
};
