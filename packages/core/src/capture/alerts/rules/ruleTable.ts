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

/** A bare cue is one of the sentences about the amount, and a `text:` cue is one of the whole text. */
type Fact = Cue | `text:${Cue}` | `name:${NamePosition}` | `sender:${SenderKind}` | `institution:${InstitutionKind}`;
type Predicate<Input> = (input: Input) => boolean;
/** A list holds when any of its conditions does. */
export type Condition<Input = Evidence> = Fact | `!${Fact}` | Predicate<Input> | readonly Condition<Input>[];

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

function compileFact(fact: string): Predicate<Evidence> {
  if (fact.startsWith('!')) return noneOf(compileFact(fact.slice(1)));
  const [scope, value] = fact.split(':');
  if (scope === 'text') return ({ allCues }) => allCues.has(value as Cue);
  if (scope === 'name') return ({ names }) => names.some(({ position }) => position === value);
  if (scope === 'sender') return ({ sender }) => sender.kind === value;
  if (scope === 'institution') return ({ sender }) => sender.institutionKind === value;
  return ({ cues }) => cues.has(fact as Cue);
}

function compileCondition<Input extends Evidence>(condition: Condition<Input>): Predicate<Input> {
  if (typeof condition === 'function') return condition;
  if (typeof condition === 'string') return compileFact(condition);
  return condition.map(compileCondition).reduce((first, second) => (input) => first(input) || second(input));
}

export function allOf<Input extends Evidence = Evidence>(...conditions: Condition<Input>[]): Predicate<Input> {
  if (conditions.length === 0) return () => true;
  return conditions.map(compileCondition).reduceRight((rest, first) => (input) => first(input) && rest(input));
}

export function noneOf<Input extends Evidence = Evidence>(...conditions: Condition<Input>[]): Predicate<Input> {
  const matchesAny = compileCondition(conditions);
  return (input) => !matchesAny(input);
}

export function createRuleTable<Result, Input extends Evidence = Evidence>(
  tableId: string,
  groups: readonly RuleGroup<Result, Input>[],
): RuleTable<Result, Input> {
  const ruleIds: string[] = [];
  const groupReaders = groups.map(({ id: groupId, when = allOf(), rules }) => {
    const matchesGroup = compileCondition(when);
    const compiledRules = rules.map(([id, result, ...conditions]) => ({
      id: `${tableId}.${groupId}.${id}`,
      result,
      matches: allOf(...conditions),
    }));
    ruleIds.push(...compiledRules.map(({ id }) => id));
    return (input: Input): Result | undefined => {
      const rule = matchesGroup(input) ? compiledRules.find(({ matches }) => matches(input)) : undefined;
      if (rule) input.ruleIds.push(rule.id);
      return rule?.result;
    };
  });
  return {
    ruleIds,
    findResult: groupReaders.reduceRight((readRest, readFirst) => (input) => readFirst(input) ?? readRest(input)),
    listResults: (input) => groupReaders.map((readGroup) => readGroup(input)).filter((result) => result !== undefined),
  };
}
