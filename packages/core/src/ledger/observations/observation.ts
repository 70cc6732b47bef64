import type { Instant } from '@safi/core/calendar';

/**
 * In order of precedence at one instant, lowest first.
 * - `assumed`: the 0 at which a wallet starts when nothing better is known.
 * - `cardStatement`: the total in a card's statement text.
 * - `statement`: the closing balance of an imported statement.
 */
const OBSERVATION_KINDS = ['assumed', 'opening', 'cardStatement', 'statement', 'text', 'user'] as const;

/** A wallet held `amountMinor` after every movement up to and including `observedAt`. A debt is negative. */
export interface Observation {
  /** The id of the capture or record that it is read from. */
  id: string;
  kind: (typeof OBSERVATION_KINDS)[number];
  amountMinor: number;
  observedAt: Instant;
}

export function compareObservations(first: Observation, second: Observation): number {
  return (
    first.observedAt - second.observedAt ||
    OBSERVATION_KINDS.indexOf(first.kind) - OBSERVATION_KINDS.indexOf(second.kind) ||
    (first.id < second.id ? -1 : 1)
  );
}

export function isBankObservation({ kind }: Observation): boolean {
  return kind === 'text' || kind === 'statement' || kind === 'cardStatement';
}
