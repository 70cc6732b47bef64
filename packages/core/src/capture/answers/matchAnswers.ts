import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type MatchAnswer,
  type RecordChange,
} from '@safi/core/records';

/** Identifies a question. `subject` holds the normalized keys of its counterparty or route, in a fixed order. */
export interface AnswerKey {
  kind: MatchAnswer['kind'];
  subject: readonly string[];
}

type AnswerData = Pick<AccountData, 'matchAnswers'>;

const indexAnswers = memoizeByPartition(
  (answers: readonly MatchAnswer[], kind: string) =>
    new Map(answers.filter((answer) => answer.kind === kind).map((answer) => [answer.id, answer])),
);

export function getAnswerId({ kind, subject }: AnswerKey): string {
  return deriveId(kind, ...subject);
}

export function findAnswer({ matchAnswers }: AnswerData, key: AnswerKey): MatchAnswer | undefined {
  const answersById = indexAnswers(matchAnswers, key.kind);
  return answersById.size === 0 ? undefined : answersById.get(getAnswerId(key));
}

/** Replaces any earlier answer for `key`. Commit it with the action that gave it, so that Undo removes both. */
export function planAnswer(
  key: AnswerKey,
  answer: Pick<MatchAnswer, 'verdict' | 'targetId' | 'label' | 'captureId'>,
): RecordChange {
  return { collection: 'matchAnswers', record: { id: getAnswerId(key), kind: key.kind, ...answer } };
}

/** Deletes the answers that were given by accepting one of `captureIds`. */
export function planForgetAnswers({ matchAnswers }: AnswerData, captureIds: readonly string[]): RecordChange[] {
  const undoneIds = new Set<string | undefined>(captureIds);
  return matchAnswers
    .filter(({ captureId }) => undoneIds.has(captureId))
    .map((answer) => ({ collection: 'matchAnswers', record: { ...answer, deleted: true } }));
}
