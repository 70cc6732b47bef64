import { analyzeAlert } from '../analysis/analyzeAlert';
import { allOf, createEvidence, createRuleTable, noneOf, type Condition, type Evidence } from './ruleTable';

const readEvidence = (): Evidence =>
  createEvidence(analyzeAlert('$5 was debited at Willow. Balance $90'), { kind: 'app' });
const TABLE = createRuleTable<number>('table', [
  { id: 'skipped', when: 'refund', rules: [['plain', 1]] },
  {
    id: 'first',
    rules: [
      ['credit', 2, 'credit'],
      ['debit', 3, 'debit'],
      ['plain', 4],
    ],
  },
  { id: 'second', rules: [['plain', 5]] },
]);

test.each<[string, Condition, boolean]>([
  ['a cue of a later sentence', 'balance', false],
  ['a cue of the whole text', 'text:balance', true],
  ['a negated name position', '!name:at', false],
  ['the kind of sender', 'sender:app', true],
  ['a list', ['credit', 'debit'], true],
  ['allOf', allOf('credit', 'debit'), false],
  ['noneOf', noneOf('credit', 'refund'), true],
])('evaluates %s', (_name, condition, expected) => {
  const table = createRuleTable<boolean>('table', [
    {
      id: 'group',
      rules: [
        ['match', true, condition],
        ['plain', false],
      ],
    },
  ]);

  expect(table.findResult(readEvidence())).toBe(expected);
});

test('findResult records only the first rule that applies', () => {
  const evidence = readEvidence();

  TABLE.findResult(evidence);

  expect(evidence.ruleIds).toEqual(['table.first.debit']);
});

test('listResults returns one result for each group that applies', () => {
  expect(TABLE.listResults(readEvidence())).toEqual([3, 5]);
});
