import { planEraseCapture } from '@safi/core/capture';
import { isPhoneNumber } from '@safi/core/language';
import { isLocalOnlyRecord } from '@safi/core/records';

import type { Answer, Presentation, QuestionContext } from './questionContext';

/** There is no sender to confirm or mute, so each answer is about this one text. */
function listSenderlessAnswers({ capture, review, t, commitAnswer, openRoute }: QuestionContext): Answer[] {
  const eraseText = (): Promise<void> =>
    commitAnswer((data, now) => planEraseCapture(data, capture.id, now), t('senders.erased'));
  const label = t('senders.yes');
  const isAcceptable = review.wallet && !review.suggestion;
  return [
    isAcceptable ? { label, edits: {} } : { label, onPress: () => openRoute('CaptureEdit') },
    { label: t('senders.no'), onPress: eraseText },
  ];
}

export function presentSender(context: QuestionContext): Presentation {
  const { capture, t, confirmSender, muteSender } = context;
  const { sender } = capture;
  const prompt = t('senders.prompt');
  if (sender === '') return { prompt, detail: t('senders.details.noSender'), answers: listSenderlessAnswers(context) };

  const storageKey = isLocalOnlyRecord({ collection: 'captures', record: capture }) ? 'onPhone' : 'uploaded';
  return {
    prompt,
    detail: t(`senders.details.${isPhoneNumber(sender) ? 'phoneNumber' : storageKey}`),
    answers: [
      { label: t('senders.yes'), onPress: () => confirmSender(sender) },
      { label: t('senders.no'), onPress: () => muteSender(sender) },
    ],
  };
}

export function presentAirtime({ capture, t, muteSender }: QuestionContext): Presentation {
  return {
    prompt: t('senders.airtimePrompt'),
    detail: t('senders.details.airtime'),
    answers: [{ label: t('senders.erase'), isPrimary: true, onPress: () => muteSender(capture.sender) }],
  };
}
