import type { InstitutionKind } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { NamePosition } from '../analysis/nameMention';
import type { Cue } from '../analysis/readSentences';
import type { SenderIdentity, SenderKind } from '../classification/identifySender';
import type { MoneyFields } from '../fields/readMoneyFields';
import type { DirectionReading } from './directionReading';

export interface Evidence extends AlertAnalysis {
  sender: Pick<SenderIdentity, 'kind' | 'institutionKind'>;
  /** Set before the confidence rules run. */
  reading?: { money: MoneyFields; direction: DirectionReading; signalCount: number };
  /** Each table appends the id of the rule that decided. */
  ruleIds: string[];
}

/** An unprefixed cue is one of the sentences about the amount, and a `text:` cue is one of the whole text. */
type Fact = Cue | `text:${Cue}` | `name:${NamePosition}` | `sender:${SenderKind}` | `institution:${InstitutionKind}`;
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
  cues: Cue[];
  textCues: Cue[];
  operands: ConditionNode[];
  predicates: Predicate[];
}

function addFact(node: ConditionNode, fact: string): void {
  const [scope, value] = fact.split(':');
  if (fact.startsWith('!')) node.operands.push(noneOf(fact.slice(1) as Fact));
  else if (scope === 'name') node.predicates.push(({ names }) => names.some(({ position }) => position === value));
  else if (scope === 'sender') node.predicates.push(({ sender }) => sender.kind === value);
  else if (scope === 'institution') node.predicates.push(({ sender }) => sender.institutionKind === value);
  else if (scope === 'text') node.textCues.push(value as Cue);
  else node.cues.push(fact as Cue);
}

function createNode(operator: ConditionNode['operator'], conditions: readonly Condition[]): ConditionNode {
  const node: ConditionNode = { operator, cues: [], textCues: [], operands: [], predicates: [] };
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

/** True when a condition of `node` evaluates to `value`. */
function hasOperandValue(
  { cues, textCues, operands, predicates }: ConditionNode,
  evidence: Evidence,
  value: boolean,
): boolean {
  // Without the JIT, an indexed loop is several times faster than an iterator.
  for (let index = 0; index < cues.length; index++) if (evidence.cues.has(cues[index] as Cue) === value) return true;
  for (let index = 0; index < textCues.length; index++)
    if (evidence.allCues.has(textCues[index] as Cue) === value) return true;
  for (let index = 0; index < predicates.length; index++)
    if ((predicates[index] as Predicate)(evidence) === value) return true;
  for (let index = 0; index < operands.length; index++)
    if (evaluateNode(operands[index] as ConditionNode, evidence) === value) return true;
  return false;
}

function evaluateNode(node: ConditionNode, evidence: Evidence): boolean {
  if (node.operator === 'any') return hasOperandValue(node, evidence, true);
  return !hasOperandValue(node, evidence, node.operator === 'none');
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
