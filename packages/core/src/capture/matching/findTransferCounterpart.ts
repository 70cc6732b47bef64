import type { Draft, Transaction } from '@safi/core/records';

import { listSourceCaptures, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { preparePosting } from '../posting/preparePosting';
import { compareSides, type SideComparison } from './compareSides';
import { listOppositeSides, listSideCandidates } from './listOppositeSides';
import { compareVerdicts, type TransactionMatch } from './match';
import { INSTANT_WINDOW_MS } from './transferSides';

type RankedMatch = TransactionMatch & Pick<SideComparison, 'cost'>;

function matchSides(batch: Batch, stated: Draft<Transaction>, candidates: Draft<Transaction>[]): RankedMatch[] {
  return listOppositeSides(batch, stated, candidates).flatMap((transaction) => {
    const { verdict, cost } = compareSides(batch, stated, transaction);
    return verdict === 'separate' ? [] : { kind: 'counterpart', verdict, cost, transaction };
  });
}

/** Returns the capture that created `transfer` and the one that joined it, or none unless these two are all it has. */
export function listJoinedCaptures(batch: Batch, transfer: Draft<Transaction>): ParsedCapture[] {
  if (transfer.captureId === undefined || transfer.counterpartWalletId === undefined || transfer.link) return [];
  const captures = listSourceCaptures(batch, transfer).filter(({ state }) => state === 'posted');
  return captures.length === 2 && captures[0]?.walletId !== captures[1]?.walletId ? captures : [];
}

/** Returns the match by which the two captures would join again, which they do not if only the user joined them. */
export function rematchCaptures(batch: Batch, capture: ParsedCapture, other: ParsedCapture): RankedMatch | undefined {
  const [side, otherSide] = [capture, other].map((source) => preparePosting(batch, source).transaction);
  return side && otherSide && matchSides(batch, side, [otherSide]).find(({ verdict }) => verdict === 'same');
}

/** Returns the opposite side of `transfer` where `stated` fits it better than the side that it has. */
function matchJoinedSide(batch: Batch, stated: Draft<Transaction>, transfer: Draft<Transaction>): RankedMatch[] {
  const captures = listJoinedCaptures(batch, transfer);
  const pairedWalletId = stated.direction === transfer.direction ? transfer.walletId : transfer.counterpartWalletId;
  const pairedSide = captures.find(({ walletId }) => walletId === pairedWalletId);
  const opposite = captures.find((capture) => capture !== pairedSide);
  if (!pairedSide || !opposite) return [];
  // Rules out most candidates before their sides are built.
  const pairedGapMs = Math.abs(pairedSide.receivedAt - opposite.receivedAt);
  if (pairedGapMs <= Math.min(INSTANT_WINDOW_MS, Math.abs(stated.occurredAt - opposite.receivedAt))) return [];

  const current = rematchCaptures(batch, pairedSide, opposite);
  if (!current) return [];
  return matchSides(batch, stated, [current.transaction])
    .filter(({ verdict, cost }) => verdict === 'same' && cost < current.cost)
    .map((match) => ({ ...match, displacedCapture: captures[1] }));
}

/**
 * Returns the other side of an own transfer, top-up or card repayment. `candidates` defaults to the ledger. The best
 * match wins even where its side is taken, so that the pairs do not depend on the order of filing.
 */
export function findTransferCounterpart(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates = listSideCandidates(batch, stated),
): TransactionMatch | undefined {
  const joinedSides = candidates.flatMap((candidate) => matchJoinedSide(batch, stated, candidate));
  return [...matchSides(batch, stated, candidates), ...joinedSides].sort(
    (first, second) =>
      compareVerdicts(first, second) ||
      first.cost - second.cost ||
      (first.transaction.id < second.transaction.id ? -1 : 1),
  )[0];
}
