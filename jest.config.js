const { availableParallelism } = require('node:os');

const GENERATED_DIRECTORIES = ['<rootDir>/dev/dist/', '<rootDir>/dist/', '<rootDir>/android/', '<rootDir>/ios/'];
const ES_MODULE_PACKAGES = [
  'lucide-react-native',
  'firebase',
  '@firebase',
  'd3-',
  '@exodus',
  'unpdf',
  'kdbush',
  'geokdbush',
  'tinyqueue',
].join('|');
/** The `paths` of tsconfig.json. */
const PATH_ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper: PATH_ALIASES,
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    transform: {
      // An index loads each module on first use, so importing a feature's function loads none of its screens.
      '/src/(features/)?\\w+/index\\.ts$': ['@swc/jest', { module: { lazy: { patterns: ['.*'] } } }],
      '\\.m?[jt]s$': '@swc/jest',
    },
    transformIgnorePatterns: ['/node_modules/(?!(d3-|@exodus|unpdf|kdbush|geokdbush|tinyqueue))'],
  };
}

function createComponentProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const transformer = ['<rootDir>/test/components/transformer.js', babelOptions];
  return {
    displayName: platform,
    // Names the transform cache's directory. The default is a hash of the absolute path of the clone.
    id: `safi-${platform}`,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch,
    moduleNameMapper: {
      ...PATH_ALIASES,
      // Metro reads this module from its source. In the CommonJS build, Babel recognizes only some of its worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    setupFilesAfterEnv: ['<rootDir>/test/components/setup.js'],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default would leave one of two cores idle.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // A worker keeps the modules of every app that it has rendered.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,packages,functions,scripts,plugins,dev}/**/*.test.ts']),
    createComponentProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
    // Android repeats the tests whose code differs by platform; test/components renders every screen.
    createComponentProject('android', [
      '<rootDir>/{src/components,src/services,test/components}/**/*.test.tsx',
      '<rootDir>/src/features/{account/auth,capture/setup,widgets}/**/*.test.tsx',
    ]),
    // `npm run test:integration` starts the emulators and the web build that this project needs.
    createNodeProject('integration', ['<rootDir>/test/!(native)/**/*.test.ts']),
    {
      ...createNodeProject('native', ['<rootDir>/test/native/*.test.ts']),
      globalSetup: '<rootDir>/test/native/createProject.ts',
    },
    // Needs `kotlinc` and `java` on the PATH.
    createNodeProject('kotlin', ['<rootDir>/test/native/kotlin/*.test.ts']),
  ],
};
