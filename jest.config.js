const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      moduleNameMapper,
      testMatch: ['<rootDir>/{src,dev,scripts,functions/src,test/unit}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/native/'],
      transform: { '\\.(m?js|tsx?)$': '@swc/jest' },
      // Several dependencies ship only as ES modules.
      transformIgnorePatterns: [],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      moduleNameMapper,
      testMatch: ['<rootDir>/src/platform/native/**/*.test.ts', '<rootDir>/src/**/*.test.tsx'],
      transformIgnorePatterns: ['/node_modules/(@babel|react-native-reanimated/plugin)/'],
    },
  ],
};
