const boundaries = require('eslint-plugin-boundaries');

const CORE_LAYERS = [
  ['primitives'],
  ['calendar', 'money'],
  ['records'],
  ['language'],
  ['reference'],
  ['ledger'],
  ['account', 'places', 'plans'],
  ['capture'],
  ['api', 'transactions'],
  ['wallets'],
  ['budgets', 'quickAdd', 'repairs'],
  ['backup', 'home'],
  ['insights'],
];

const FEATURE_LAYERS = [
  ['account', 'places'],
  ['reminders', 'sharedLedger'],
  ['transactions'],
  ['wallets'],
  ['budgets', 'capture', 'plans', 'receipts', 'trips'],
  ['quickAdd'],
  ['backup', 'home', 'onboarding', 'settings', 'transactionDetail', 'widgets'],
  ['insights'],
];

function selectDirectories(type, names) {
  return { type, captured: { name: names } };
}

/** Lets each directory of `type` import the `index.ts` of the directories in earlier `layers`. */
function allowEarlierLayers(type, layers) {
  return layers.slice(1).map((names, index) => ({
    from: { element: selectDirectories(type, names) },
    allow: {
      to: { element: { ...selectDirectories(type, layers.slice(0, index + 1).flat()), fileInternalPath: 'index.ts' } },
    },
  }));
}

function allowImports(sourceTypes, target) {
  return { from: { element: { type: sourceTypes } }, allow: { to: { element: target } } };
}

module.exports = {
  files: ['src/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
  ignores: ['**/*.test.{ts,tsx}'],
  plugins: { boundaries },
  settings: {
    'import/resolver': { typescript: true },
    'boundaries/elements': [
      { type: 'core', pattern: 'packages/core/src/*', capture: ['name'] },
      { type: 'feature', pattern: 'src/features/*', capture: ['name'] },
      { type: 'shared', pattern: 'src/shared' },
      { type: 'shell', pattern: 'src/shell' },
      { type: 'infrastructure', pattern: 'src/*', capture: ['name'] },
    ],
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        message: 'Import only from an earlier layer of eslint.layers.js, and only through its index.ts.',
        policies: [
          ...allowEarlierLayers('core', CORE_LAYERS),
          ...allowEarlierLayers('feature', FEATURE_LAYERS),
          allowImports(['infrastructure', 'shared', 'feature', 'shell'], {
            type: 'core',
            fileInternalPath: 'index.ts',
          }),
          allowImports(['infrastructure', 'shared', 'feature', 'shell'], { type: 'infrastructure' }),
          allowImports(['feature', 'shell'], { type: 'shared', fileInternalPath: 'index.ts' }),
          allowImports(['shell'], { type: 'feature', fileInternalPath: 'index.ts' }),
          // Each feature declares the parameter types of its own routes.
          {
            from: { element: selectDirectories('infrastructure', ['navigation']) },
            allow: { to: { element: { type: 'feature', fileInternalPath: 'index.ts' } }, dependency: { kind: 'type' } },
          },
        ],
      },
    ],
  },
};
