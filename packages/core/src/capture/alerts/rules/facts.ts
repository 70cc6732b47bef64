import type { InstitutionKind } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { NamePosition } from '../analysis/nameMention';
import type { Cue } from '../analysis/readSentences';
import type { SenderIdentity, SenderKind } from '../classification/identifySender';

/** An unprefixed cue is one of the sentences about the amount, and a `text:` cue is one of the whole text. */
export type Fact =
  Cue | `text:${Cue}` | `name:${NamePosition}` | `sender:${SenderKind}` | `institution:${InstitutionKind}`;

/** True at the index of each fact that holds. The rules test hundreds of facts a text, and an array is the fastest to read. */
export type FactValues = readonly boolean[];

type FactScope = 'cue' | 'text' | 'name' | 'sender' | 'institution';

const indexesByScope: Record<FactScope, Map<string | undefined, number>> = {
  cue: new Map(),
  text: new Map(),
  name: new Map(),
  sender: new Map(),
  institution: new Map(),
};
const initialValues: boolean[] = [];

function getOrAssignIndex(indexByValue: Map<string | undefined, number>, value: string | undefined): number {
  const index = indexByValue.get(value);
  if (index !== undefined) return index;
  indexByValue.set(value, initialValues.length);
  return initialValues.push(false) - 1;
}

/** Returns the index of `fact` in every `FactValues`. */
export function getFactIndex(fact: Fact): number {
  const [scope, value] = fact.includes(':') ? fact.split(':') : ['cue', fact];
  return getOrAssignIndex(indexesByScope[scope as FactScope], value);
}

export function evaluateFacts(
  { cues, allCues, names }: AlertAnalysis,
  sender: Pick<SenderIdentity, 'kind' | 'institutionKind'>,
): FactValues {
  const values = initialValues.slice();
  for (const cue of cues) values[getOrAssignIndex(indexesByScope.cue, cue)] = true;
  for (const cue of allCues) values[getOrAssignIndex(indexesByScope.text, cue)] = true;
  for (const { position } of names) values[getOrAssignIndex(indexesByScope.name, position)] = true;
  values[getOrAssignIndex(indexesByScope.sender, sender.kind)] = true;
  values[getOrAssignIndex(indexesByScope.institution, sender.institutionKind)] = true;
  return values;
}
