/** Which way money moved. `past` marks a verb form that reports a finished event. */
type VerbTag =
  | 'debit'
  | 'credit'
  | 'spend'
  | 'send'
  | 'receive'
  | 'added' // Unlike "credited", it is also said of a fee.
  | 'incoming' // Unlike "credited", it is never said of the payee.
  | 'byUser'
  | 'toUser'
  | 'fromUser'
  | 'thirdPerson'
  | 'sentToUser'
  | 'receivedFromUser'
  | 'past';

/** What the movement was for. `transaction` says nothing about the kind. */
type KindTag =
  | 'movement' // The lexicon adds it to every phrase that has one of `MOVEMENT_TAGS`.
  | 'transaction'
  | 'purchase'
  | 'payment'
  | 'settlement'
  | 'bill'
  | 'airtime'
  | 'transfer'
  | 'ownTransfer'
  | 'withdrawal'
  | 'atm'
  | 'cash'
  | 'deposit'
  | 'topup'
  | 'salary'
  | 'earning'
  | 'interest'
  | 'order'
  | 'refund'
  | 'reversal'
  | 'possibleRefund'
  | 'cardRepayment'
  | 'hold'
  | 'investment'
  | 'loan';

/** What the neighbouring number is. */
type NumberTag =
  | 'amount'
  | 'billed'
  | 'fee'
  | 'balance'
  | 'limit'
  | 'creditLimit'
  | 'available'
  | 'due'
  | 'total'
  | 'minimum'
  | 'next'
  | 'deadline'
  | 'threshold'
  | 'incidental'
  | 'period'
  | 'today'
  | 'dueToday'
  | 'tomorrow'
  | 'days'
  | 'unit'
  | 'foreign'
  | 'reference'
  | 'identifier'
  | 'digitsLink';

type AccountTag =
  | 'account'
  | 'card'
  | 'creditCard'
  | 'debitCard'
  | 'iban'
  | 'wallet'
  | 'own'
  | 'payer'
  | 'otherParty'
  | 'branch'
  | 'bank'
  | 'business'
  | 'channel'
  | 'savingsPot';

/** Prepositions and labels. `link` joins a label to its value; `boundary` only ends a name. */
type GrammarTag =
  | 'at'
  | 'from'
  | 'to'
  | 'in'
  | 'on'
  | 'with'
  | 'for'
  | 'by'
  | 'via'
  | 'nameLabel'
  | 'description'
  | 'dateLabel'
  | 'link'
  | 'boundary'
  | 'auxiliary' // A verb or a state follows it: "was", تم.
  | 'statusLabel'
  | 'negation'
  | 'future'
  | 'disclaimer';

/** What kind of text this is. */
type StatusTag =
  | 'success'
  | 'declined'
  | 'possibleFailure'
  | 'possibleExpiry'
  | 'memoFailure' // Replaces one of `FAILURE_TAGS` in what seems to be a memo.
  | 'cancelled'
  | 'pending'
  | 'adjusted'
  | 'acknowledged'
  | 'uncleared'
  | 'inTransit'
  | 'delivery'
  | 'application' // What the user asked of the bank.
  | 'limitChange'
  | 'request'
  | 'reminder'
  | 'statement'
  | 'promotion'
  | 'notice'
  | 'otp'
  | 'code'
  | 'approvalCode'
  | 'codeInstruction'
  | 'secrecy'
  | 'chat';

export type Tag = VerbTag | KindTag | NumberTag | AccountTag | GrammarTag | StatusTag;

/**
 * Tags and their comma-separated phrases. `a|b c` represents "a c" and "b c". The longest phrase wins, so a phrase
 * with other tags, or none, overrides the words in it.
 */
export type Vocabulary = readonly (readonly [tags: readonly Tag[], phrases: string])[];

export const MOVEMENT_TAGS: readonly Tag[] = [
  'debit',
  'credit',
  'send',
  'receive',
  'sentToUser',
  'receivedFromUser',
  'transaction',
  'purchase',
  'payment',
  'airtime',
  'transfer',
  'withdrawal',
  'deposit',
  'topup',
  'salary',
  'earning',
  'refund',
  'reversal',
  'cardRepayment',
];

export const FAILURE_TAGS: readonly Tag[] = ['declined', 'cancelled', 'negation'];
