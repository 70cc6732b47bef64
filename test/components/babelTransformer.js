const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const TOOLCHAIN_FILES = ['babel.config.js', 'package-lock.json', 'test/components/babelTransformer.js'];

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const toolchainHash = hashValues(TOOLCHAIN_FILES.map((file) => readFileSync(path.join(REPOSITORY_ROOT, file))));

/**
 * babel-jest with a cache key that holds no absolute path, so that clones and worktrees share one cache.
 * Unlike the default key, it does not resolve the Babel configuration for each file.
 */
function createTransformer(babelOptions) {
  const configurationHash = hashValues([toolchainHash, JSON.stringify(babelOptions), process.env.NODE_ENV]);
  return {
    canInstrument: true,
    process: babelJest.createTransformer(babelOptions).process,
    getCacheKey: (sourceText, sourcePath, { instrument }) =>
      hashValues([configurationHash, path.relative(REPOSITORY_ROOT, sourcePath), instrument, sourceText]),
  };
}

module.exports = { createTransformer };
