import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../functions/package.json';

const ENTRIES = [
  { entryPoint: 'functions/src/index.ts', outputFile: 'functions/lib/index.js' },
  { entryPoint: 'dev/functions/index.ts', outputFile: 'dev/functions/lib/index.js' },
];

/** Requiring an ES module starts Node's ES module loader, which would delay the start of every function. */
const INLINED_ES_MODULES = ['geokdbush', 'kdbush'];

for (const { entryPoint, outputFile } of ENTRIES) {
  buildSync({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: [entryPoint],
    outfile: outputFile,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    // Deployment installs only these dependencies. The rest, including the private @safi/core, is inlined.
    bundle: true,
    external: Object.keys(dependencies).filter((name) => !INLINED_ES_MODULES.includes(name)),
    // Firebase deploys a module's top-level exports, and an entry has all of its functions in its default export.
    footer: { js: 'module.exports = module.exports.default;' },
    logLevel: 'warning',
  });
}
