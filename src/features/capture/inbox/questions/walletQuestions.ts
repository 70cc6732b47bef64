import {
  findArchivedWallet,
  needsCardKind,
  planAddWalletForCapture,
  planLinkWalletToCapture,
} from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';
import { planSetArchived } from '@safi/core/wallets';

import type { Answer, Presentation, QuestionContext, QuestionOf } from './questionContext';

/** Where no text shows whether a new card is a debit or a credit card, the user says so by adding it. */
function listNewWalletAnswers({ data, capture, t, commitAnswer }: QuestionContext, name: string): Answer[] {
  const addWallet = (cardKind?: Wallet['cardKind']): Promise<void> =>
    commitAnswer(
      (latestData, now) => planAddWalletForCapture(latestData, capture.id, now, cardKind),
      t('inbox.wallet.added', { name }),
    );
  if (!needsCardKind(data, capture))
    return [{ label: t('inbox.wallet.add', { name }), isPrimary: true, onPress: () => addWallet() }];
  return [
    { label: t('cards.kind.addDebit'), onPress: () => addWallet('prepaid') },
    { label: t('cards.kind.addCredit'), onPress: () => addWallet('credit') },
  ];
}

/** Offers to restore the archived wallet that the text belongs to, if there is one. */
function presentArchivedWallet(context: QuestionContext, walletOptions: readonly Wallet[]): Presentation | undefined {
  const { t, commitAnswer } = context;
  const wallet = findArchivedWallet(context.data, context.capture);
  if (!wallet) return undefined;
  const { name } = wallet;
  const restoreAnswer: Answer = {
    label: t('wallets.archive.restoreNamed', { name }),
    isPrimary: true,
    onPress: () =>
      commitAnswer((data) => planSetArchived(data, wallet.id, false), t('wallets.archive.restored', { name })),
  };
  const otherAnswers = walletOptions.map((option) => ({
    label: t('wallets.archive.useOther', { name: option.name }),
    edits: { walletId: option.id },
  }));
  return { prompt: t('wallets.archive.textArrived', { name }), answers: [restoreAnswer, ...otherAnswers] };
}

export function presentWallet(context: QuestionContext, question: QuestionOf<'wallet'>): Presentation {
  const { capture, t, openWalletForm } = context;
  const answers = [
    ...(question.newWalletName === undefined ? [] : listNewWalletAnswers(context, question.newWalletName)),
    ...question.walletOptions.map(({ id, name }) => ({ label: name, edits: { walletId: id } })),
  ];
  return (
    presentArchivedWallet(context, question.walletOptions) ?? {
      prompt: t(capture.parsed?.direction === 'debit' ? 'inbox.wallet.askDebit' : 'inbox.wallet.askCredit'),
      answers:
        answers.length > 0
          ? answers
          : [{ label: t('transactions.form.addWallet'), isPrimary: true, onPress: openWalletForm }],
    }
  );
}

export function presentUnknownLast4(context: QuestionContext, question: QuestionOf<'unknownLast4'>): Presentation {
  const { capture, t, formatLast4, commitAnswer } = context;
  const digits = formatLast4(question.last4);
  const buildLinkAnswer = ({ id, name }: Wallet): Answer => ({
    label: t('inbox.wallet.link', { name }),
    onPress: () =>
      commitAnswer(
        (data, now) => planLinkWalletToCapture(data, capture.id, id, now),
        t('inbox.wallet.linked', { name, digits }),
      ),
  });
  const { likelyWallet, walletOptions } = question;
  const newWalletAnswers = listNewWalletAnswers(context, question.newWalletName);
  const otherAnswers = walletOptions.filter(({ id }) => id !== likelyWallet?.id).map(buildLinkAnswer);
  const presentation = likelyWallet
    ? {
        prompt: t('questions.debitCard', { digits, name: likelyWallet.name }),
        answers: [
          { ...buildLinkAnswer(likelyWallet), isPrimary: true },
          ...newWalletAnswers.map((answer) => ({ ...answer, isPrimary: false })),
          ...otherAnswers,
        ],
      }
    : { prompt: t('inbox.wallet.unknownLast4', { digits }), answers: [...newWalletAnswers, ...otherAnswers] };
  return presentArchivedWallet(context, walletOptions) ?? presentation;
}
