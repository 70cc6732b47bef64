import type { InstitutionKind } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { NamePosition } from '../analysis/nameMention';
import type { Cue } from '../analysis/readSentences';
import type { SenderIdentity, SenderKind } from '../classification/identifySender';

export interface Evidence extends AlertAnalysis {
  sender: Pick<SenderIdentity, 'kind' | 'institutionKind'>;
  /** Each table appends the id of the rule that decided. */
  ruleIds: string[];
}

/** An unprefixed cue is one of the sentences about the amount, and a `text:` cue is one of the whole text. */
type Fact = Cue | `text:${Cue}` | `name:${NamePosition}` | `sender:${SenderKind}` | `institution:${InstitutionKind}`;
type Predicate<Input> = (input: Input) => boolean;
/** A list holds when any of its conditions does. */
export type Condition<Input = Evidence> =
  Fact | `!${Fact}` | Predicate<Input> | ConditionNode<Input> | readonly Condition<Input>[];

/** A rule applies when all of its conditions and those of its group hold. Its full id is `table.group.rule`. */
type Rule<Result, Input> = readonly [id: string, result: Result, ...conditions: Condition<Input>[]];

export interface RuleGroup<Result, Input = Evidence> {
  id: string;
  when?: Condition<Input>;
  rules: readonly Rule<Result, Input>[];
}

interface RuleTable<Result, Input> {
  ruleIds: string[];
  /** Returns the result of the first rule that applies. */
  findResult: (input: Input) => Result | undefined;
  /** Returns, for each group, the result of its first rule that applies. */
  listResults: (input: Input) => Result[];
}

/** Every node has the same fields, because one interpreter over one shape is faster than nested closures. */
interface ConditionNode<Input> {
  operator: 'cue' | 'text' | 'predicate' | 'all' | 'any' | 'none';
  cue: Cue | undefined;
  predicate: Predicate<Input> | undefined;
  operands: readonly ConditionNode<Input>[];
}

function createNode<Input>({
  operator,
  cue,
  predicate,
  operands = [],
}: Pick<ConditionNode<Input>, 'operator'> & Partial<ConditionNode<Input>>): ConditionNode<Input> {
  return { operator, cue, predicate, operands };
}

function parseFact(fact: string): Condition {
  if (fact.startsWith('!')) return noneOf(parseFact(fact.slice(1)));
  const [scope, value] = fact.split(':');
  if (scope === 'name') return ({ names }) => names.some(({ position }) => position === value);
  if (scope === 'sender') return ({ sender }) => sender.kind === value;
  if (scope === 'institution') return ({ sender }) => sender.institutionKind === value;
  return createNode({ operator: scope === 'text' ? 'text' : 'cue', cue: (value ?? fact) as Cue });
}

function compileCondition<Input extends Evidence>(condition: Condition<Input>): ConditionNode<Input> {
  if (typeof condition === 'string') return compileCondition<Input>(parseFact(condition));
  if (typeof condition === 'function') return createNode({ operator: 'predicate', predicate: condition });
  return 'operator' in condition
    ? condition
    : createNode({ operator: 'any', operands: condition.map(compileCondition) });
}

export function allOf<Input extends Evidence = Evidence>(...conditions: Condition<Input>[]): ConditionNode<Input> {
  return createNode({ operator: 'all', operands: conditions.map(compileCondition) });
}

export function noneOf<Input extends Evidence = Evidence>(...conditions: Condition<Input>[]): ConditionNode<Input> {
  return createNode({ operator: 'none', operands: conditions.map(compileCondition) });
}

function evaluateNode<Input extends Evidence>(
  { operator, cue, predicate, operands }: ConditionNode<Input>,
  input: Input,
): boolean {
  if (cue) return (operator === 'text' ? input.allCues : input.cues).has(cue);
  if (predicate) return predicate(input);
  const decidingValue = operator !== 'all';
  for (let index = 0; index < operands.length; index++) {
    if (evaluateNode(operands[index] as ConditionNode<Input>, input) === decidingValue) return operator === 'any';
  }
  return operator !== 'any';
}

export function createRuleTable<Result, Input extends Evidence = Evidence>(
  tableId: string,
  ruleGroups: readonly RuleGroup<Result, Input>[],
): RuleTable<Result, Input> {
  const groups = ruleGroups.map(({ id: groupId, when = allOf(), rules }) => ({
    condition: compileCondition(when),
    rules: rules.map(([id, result, ...conditions]) => ({
      id: `${tableId}.${groupId}.${id}`,
      result,
      condition: allOf(...conditions),
    })),
  }));

  function listResults(input: Input, maxCount = Infinity): Result[] {
    const results: Result[] = [];
    for (const group of groups) {
      const rule =
        evaluateNode(group.condition, input) && group.rules.find(({ condition }) => evaluateNode(condition, input));
      if (!rule) continue;
      input.ruleIds.push(rule.id);
      if (results.push(rule.result) === maxCount) break;
    }
    return results;
  }

  return {
    ruleIds: groups.flatMap(({ rules }) => rules.map(({ id }) => id)),
    findResult: (input) => listResults(input, 1)[0],
    listResults,
  };
}
