import type { Presentation, QuestionContext, QuestionOf } from './questionContext';

export function presentRepayment(
  { review, t }: QuestionContext,
  { walletOptions }: QuestionOf<'repayment'>,
): Presentation {
  const direction = review.transaction?.direction ?? 'credit';
  return {
    prompt: t(`questions.repayment.${direction}.prompt`),
    detail: t('questions.repayment.detail'),
    answers: [
      ...walletOptions.map(({ id, name }) => ({ label: name, edits: { counterpartWalletId: id } })),
      { label: t(`questions.repayment.${direction}.untracked`), edits: { isOwnTransfer: true } },
    ],
  };
}

export function presentOwnName({ t }: QuestionContext, { name }: QuestionOf<'ownName'>): Presentation {
  return {
    prompt: t('questions.ownName.prompt', { name }),
    detail: t('questions.ownName.detail'),
    answers: [
      { label: t('questions.ownName.confirm'), isPrimary: true, edits: { isOwnName: true, isOwnTransfer: true } },
      { label: t('questions.ownName.reject'), edits: { isOwnName: false } },
    ],
  };
}

export function presentBilledAmount({ t, openRoute }: QuestionContext): Presentation {
  return {
    prompt: t('questions.billedAmount.prompt'),
    answers: [
      { label: t('questions.billedAmount.enter'), isPrimary: true, onPress: () => openRoute('CaptureEdit') },
      { label: t('questions.billedAmount.skip'), edits: {} },
    ],
  };
}

export function presentRelease({ t }: QuestionContext): Presentation {
  return {
    prompt: t('questions.release.prompt'),
    detail: t('questions.release.detail'),
    answers: [
      { label: t('questions.release.discard'), isPrimary: true, isDiscard: true },
      { label: t('questions.release.add'), edits: {} },
    ],
  };
}

export function presentApplePay({ t }: QuestionContext): Presentation {
  return {
    prompt: t('questions.applePay.prompt'),
    detail: t('questions.applePay.detail'),
    answers: [
      { label: t('questions.applePay.add'), isPrimary: true, edits: {} },
      { label: t('questions.applePay.discard'), isDiscard: true },
    ],
  };
}
