const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const swcJest = require('@swc/jest');

const babelTransformer = require('./babelTransformer');

/** These packages hold Flow syntax, or values that babel-preset-expo inlines. */
const BABEL_PATH_PATTERN = /node_modules[\\/](react-native[\\/]|@react-native|expo|jest-expo)/;
/** Flow syntax, a native component specification, or a callback that must become a worklet. */
const BABEL_SOURCE_PATTERN = /@flow|codegenNative|\buse(AnimatedStyle|DerivedValue)\(/;

const PARSER_BY_EXTENSION = { '.ts': { syntax: 'typescript' }, '.tsx': { syntax: 'typescript', tsx: true } };
const JAVASCRIPT_PARSER = { syntax: 'ecmascript', jsx: true };

const transformerHash = createHash('sha1').update(readFileSync(module.filename)).digest('hex');

function requiresBabel(sourceText, sourcePath) {
  return BABEL_PATH_PATTERN.test(sourcePath) || BABEL_SOURCE_PATTERN.test(sourceText);
}

function createSwcTransformer(sourcePath) {
  return swcJest.createTransformer({
    jsc: {
      parser: PARSER_BY_EXTENSION[path.extname(sourcePath)] ?? JAVASCRIPT_PARSER,
      transform: { react: { runtime: 'automatic', importSource: 'nativewind' }, useDefineForClassFields: false },
    },
    // The app's modules load on first use, so a test file loads only the screens that it opens.
    module: { lazy: !sourcePath.includes('node_modules') && { patterns: ['.*'] } },
  });
}

/** Compiles with SWC, which is many times faster, every file that needs none of the app's Babel plugins. */
function createTransformer(babelOptions) {
  const babel = babelTransformer.createTransformer(babelOptions);
  return {
    process(sourceText, sourcePath, options) {
      const transformer = requiresBabel(sourceText, sourcePath) ? babel : createSwcTransformer(sourcePath);
      // Jest adds the coverage counters afterwards.
      return transformer.process(sourceText, sourcePath, { ...options, instrument: false });
    },
    getCacheKey(sourceText, sourcePath, options) {
      const key = babel.getCacheKey(sourceText, sourcePath, options);
      return requiresBabel(sourceText, sourcePath) ? key : key + transformerHash;
    },
  };
}

module.exports = { createTransformer };
