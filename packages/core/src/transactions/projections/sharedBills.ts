import {
  compareVerdicts,
  createBatch,
  findAnswer,
  findOccurrenceAnswerKey,
  hasEqualAmount,
  hasKnownCategory,
  listOccurrenceCandidates,
  planAnswer,
  type AnswerKey,
  type OccurrenceCandidate,
  hasCertainCategory,
} from '@safi/core/capture';
import { isProjection } from '@safi/core/ledger';
import { getOccurrenceLink, isUnconfirmedPayment, type Occurrence } from '@safi/core/plans';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

type Projection = Draft<Transaction>;

/** Nothing is staged in it, so its time is unused. */
const getReadOnlyBatch = memoizeByPartition((shared: AccountData) => createBatch(shared, shared.profile.createdAt));

function getAnswerKey({ id }: Projection): AnswerKey {
  return { kind: 'sharedBill', subject: [id] };
}

export function isBillRejected(shared: AccountData, projection: Projection): boolean {
  return findAnswer(shared, getAnswerKey(projection))?.verdict === 'separate';
}

function listBillWalletIds({ recurringRules, installmentPlans, circles }: AccountData): string[] {
  const sources = [...recurringRules.map(({ template }) => template), ...installmentPlans, ...circles];
  return [...new Set(sources.flatMap(({ walletId }) => walletId ?? []))];
}

function canReplacePayment(projection: Projection, payment: Projection | undefined): boolean {
  if (!payment || payment.id === projection.id || isUnconfirmedPayment(payment)) return true;
  return !isProjection(payment) && hasEqualAmount(projection, payment);
}

/** Returns `projection` as the bill matcher reads it: with the type of `source`, and without a guessed category. */
export function buildStatedPayment({ profile }: AccountData, projection: Projection, source: Projection): Projection {
  const categoryId = hasCertainCategory(source, profile.country) ? projection.categoryId : 'other';
  return { ...projection, type: source.type, categoryId };
}

/** Returns the bill that a result of `buildStatedPayment` settles or may settle. */
export function findBillCandidate(shared: AccountData, projection: Projection): OccurrenceCandidate | undefined {
  // A member pays from a private wallet, so each bill is compared as if its own wallet had paid.
  return listBillWalletIds(shared)
    .flatMap((walletId) => listOccurrenceCandidates(getReadOnlyBatch(shared), { ...projection, walletId }))
    .filter(({ occurrence, payment }) => !occurrence.isOwnTransfer && canReplacePayment(projection, payment))
    .sort(compareVerdicts)[0];
}

function isSamePayment(projection: Projection, stored: Projection): boolean {
  return (
    hasEqualAmount(projection, stored) &&
    projection.direction === stored.direction &&
    projection.localDate === stored.localDate &&
    !projection.isOwnTransfer
  );
}

/** The link of `stored` holds while the payment is unchanged, so that a later edit of the bill leaves past months paid. */
export function findBillFields(
  shared: AccountData,
  projection: Projection,
  stored: Projection | undefined,
): Pick<Projection, 'link' | 'categoryId'> | undefined {
  if (isBillRejected(shared, projection)) return undefined;
  const selectCategoryId = (billCategoryId: string): string =>
    hasKnownCategory(projection) ? projection.categoryId : billCategoryId;
  if (stored?.link && isSamePayment(projection, stored))
    return { link: stored.link, categoryId: selectCategoryId(stored.categoryId) };

  const candidate = findBillCandidate(shared, projection);
  if (!candidate || (candidate.verdict === 'ask' && !findAnswer(shared, getAnswerKey(projection)))) return undefined;
  const { occurrence } = candidate;
  return { link: getOccurrenceLink(occurrence), categoryId: selectCategoryId(occurrence.categoryId) };
}

/** Decides this payment, and later ones to the same payee. */
export function planSharedBillAnswer(
  shared: AccountData,
  { projection, occurrence }: { projection: Projection; occurrence: Occurrence },
  isSame: boolean,
): RecordChange[] {
  const verdict = isSame ? 'same' : 'separate';
  const payeeKey = findOccurrenceAnswerKey(getReadOnlyBatch(shared), projection, occurrence);
  return [getAnswerKey(projection), ...(payeeKey ? [payeeKey] : [])].map((key) =>
    planAnswer(key, { verdict, label: projection.merchant }),
  );
}
