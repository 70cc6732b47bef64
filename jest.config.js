const GENERATED_DIRECTORIES = ['<rootDir>/dev/dist/', '<rootDir>/dist/', '<rootDir>/android/', '<rootDir>/ios/'];
const ES_MODULE_PACKAGES = ['lucide-react-native', 'firebase', '@firebase', 'd3-', '@exodus', 'unpdf'].join('|');

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    transform: { '\\.m?[jt]s$': '@swc/jest' },
    transformIgnorePatterns: ['/node_modules/(?!(d3-|@exodus|unpdf))'],
  };
}

function createComponentProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    setupFilesAfterEnv: ['<rootDir>/test/components/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,packages,functions,scripts,plugins,dev}/**/*.test.ts']),
    createComponentProject('ios'),
    createComponentProject('android'),
    // `npm run test:integration` starts the emulators and the web build that this project needs.
    createNodeProject('integration', ['<rootDir>/test/**/*.test.ts']),
  ],
};
