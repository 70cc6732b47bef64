import type { CaptureEdits } from '@safi/core/capture';
import type { ParsedAlert } from '@safi/core/records';

import type { Presentation, QuestionContext } from './questionContext';

const DIRECTIONS = ['debit', 'credit'] as const;
const PLAIN_TYPES = { debit: 'expense', credit: 'income' } as const;

function getDirectionEdits(parsed: ParsedAlert | undefined, direction: ParsedAlert['direction']): CaptureEdits {
  if (direction === parsed?.direction) return {};
  return parsed?.type === 'transfer' ? { direction } : { direction, type: PLAIN_TYPES[direction] };
}

export function presentDirection({ capture, t }: QuestionContext): Presentation {
  return {
    prompt: t('questions.direction.prompt'),
    answers: DIRECTIONS.map((direction) => ({
      label: t(`questions.direction.${direction}`),
      edits: getDirectionEdits(capture.parsed, direction),
    })),
  };
}

export function presentReading({ t, openRoute }: QuestionContext): Presentation {
  return {
    prompt: t('questions.reading.prompt'),
    answers: [
      { label: t('questions.reading.confirm'), isPrimary: true, edits: {} },
      { label: t('questions.reading.reject'), onPress: () => openRoute('CaptureEdit') },
    ],
  };
}

export function presentUnreadable({ t, openRoute }: QuestionContext): Presentation {
  return {
    prompt: t('inbox.card.unreadable'),
    answers: [
      { label: t('inbox.card.teach'), isPrimary: true, onPress: () => openRoute('TeachFormat') },
      { label: t('inbox.card.enterManually'), onPress: () => openRoute('CaptureEdit') },
    ],
  };
}
