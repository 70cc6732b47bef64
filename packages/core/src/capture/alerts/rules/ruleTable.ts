import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { SenderIdentity } from '../classification/identifySender';
import type { MoneyFields } from '../fields/readMoneyFields';
import type { DirectionReading } from './directionReading';
import { evaluateFacts, getFactIndex, type Fact, type FactValues } from './facts';

export interface Evidence extends AlertAnalysis {
  sender: Pick<SenderIdentity, 'kind' | 'institutionKind'>;
  facts: FactValues;
  /** Set by the first call of `isCardRepayment`, which several tables make. */
  isCardRepayment?: boolean;
  /** Set before the confidence rules run. */
  reading?: { money: MoneyFields; direction: DirectionReading; signalCount: number };
  /** Each table appends the id of the rule that decided. */
  ruleIds: string[];
}

type Predicate = (evidence: Evidence) => boolean;
/** A list holds when any of its conditions does. */
export type Condition = Fact | `!${Fact}` | Predicate | ConditionNode | readonly Condition[];

/** A rule applies when all of its conditions and those of its group hold. Its full id is `table.group.rule`. */
type Rule<Result> = readonly [id: string, result: Result, ...conditions: Condition[]];

export interface RuleGroup<Result> {
  id: string;
  when?: Condition;
  rules: readonly Rule<Result>[];
}

interface RuleTable<Result> {
  ruleIds: string[];
  /** Returns the result of the first rule that applies. */
  findResult: (evidence: Evidence) => Result | undefined;
  /** Returns, for each group, the result of its first rule that applies. */
  listResults: (evidence: Evidence) => Result[];
}

/** Conditions sorted by kind, so that the cheapest are evaluated first and without a call for each. */
interface ConditionNode {
  operator: 'all' | 'any' | 'none';
  factIndexes: number[];
  negatedFactIndexes: number[];
  operands: ConditionNode[];
  predicates: Predicate[];
}

export function createEvidence(analysis: AlertAnalysis, sender: Evidence['sender'], ruleIds: string[] = []): Evidence {
  const { tokens, amounts, selection, accounts, names, remarkIndexes, allCues, cues } = analysis;
  const facts = evaluateFacts(analysis, sender);
  // An object literal with every field is several times faster to build and to read than a spread.
  return {
    tokens,
    amounts,
    selection,
    accounts,
    names,
    remarkIndexes,
    allCues,
    cues,
    sender,
    facts,
    isCardRepayment: undefined,
    reading: undefined,
    ruleIds,
  };
}

function addFact(node: ConditionNode, fact: string): void {
  if (fact.startsWith('!')) node.negatedFactIndexes.push(getFactIndex(fact.slice(1) as Fact));
  else node.factIndexes.push(getFactIndex(fact as Fact));
}

function createNode(operator: ConditionNode['operator'], conditions: readonly Condition[]): ConditionNode {
  const node: ConditionNode = { operator, factIndexes: [], negatedFactIndexes: [], operands: [], predicates: [] };
  for (const condition of conditions) {
    if (typeof condition === 'string') addFact(node, condition);
    else if (typeof condition === 'function') node.predicates.push(condition);
    else node.operands.push('operator' in condition ? condition : createNode('any', condition));
  }
  return (conditions.length === 1 && operator !== 'none' && node.operands[0]) || node;
}

export function allOf(...conditions: Condition[]): ConditionNode {
  return createNode('all', conditions);
}

export function noneOf(...conditions: Condition[]): ConditionNode {
  return createNode('none', conditions);
}

function evaluateNode(node: ConditionNode, evidence: Evidence): boolean {
  const { operator, factIndexes, negatedFactIndexes, operands, predicates } = node;
  const { facts } = evidence;
  // The first condition that has `decisiveValue` gives `result`.
  const decisiveValue = operator !== 'all';
  const result = operator === 'any';
  // Without the JIT, an indexed loop is several times faster than an iterator.
  for (let index = 0; index < factIndexes.length; index++)
    if ((facts[factIndexes[index] as number] === true) === decisiveValue) return result;
  for (let index = 0; index < negatedFactIndexes.length; index++)
    if ((facts[negatedFactIndexes[index] as number] !== true) === decisiveValue) return result;
  for (let index = 0; index < operands.length; index++)
    if (evaluateNode(operands[index] as ConditionNode, evidence) === decisiveValue) return result;
  for (let index = 0; index < predicates.length; index++)
    if ((predicates[index] as Predicate)(evidence) === decisiveValue) return result;
  return !result;
}

export function createRuleTable<Result>(tableId: string, ruleGroups: readonly RuleGroup<Result>[]): RuleTable<Result> {
  const groups = ruleGroups.map(({ id: groupId, when = allOf(), rules }) => ({
    condition: allOf(when),
    rules: rules.map(([id, result, ...conditions]) => ({
      id: `${tableId}.${groupId}.${id}`,
      result,
      condition: allOf(...conditions),
    })),
  }));

  function listResults(evidence: Evidence, maxCount = Infinity): Result[] {
    const results: Result[] = [];
    for (const group of groups) {
      const rule =
        evaluateNode(group.condition, evidence) &&
        group.rules.find(({ condition }) => evaluateNode(condition, evidence));
      if (!rule) continue;
      evidence.ruleIds.push(rule.id);
      if (results.push(rule.result) === maxCount) break;
    }
    return results;
  }

  return {
    ruleIds: groups.flatMap(({ rules }) => rules.map(({ id }) => id)),
    findResult: (evidence) => listResults(evidence, 1)[0],
    listResults,
  };
}
