import { memoizeByPartition, type Capture, type Draft } from '@safi/core/records';

import { analyzeAlert } from '../alerts/analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasLabelledAmount, hasNameAt } from '../alerts/analysis/evidence';
import { hasAnyCue, type Cue } from '../alerts/analysis/readSentences';
import { hasAirtimeWording } from './operatorTexts';

/** A person also writes "transferred to your account", so neither of those words is among them. */
const BANK_CUES: readonly Cue[] = ['card', 'purchase', 'withdrawal', 'reference', 'transaction', 'debit', 'fee'];

/** True when the text has something that a bank's program writes and a person does not. */
export const hasBankWording = memoizeByPartition(({ parsed, notice, rawText }: Draft<Capture>): boolean => {
  if ((parsed ?? notice)?.last4 ?? parsed?.reference) return true;
  if (hasAirtimeWording(rawText)) return false;
  if (notice ?? parsed?.balance) return true;
  // A person writes neither a currency code nor the other party's name.
  if (parsed?.merchant && rawText.includes(parsed.currency)) return true;
  const analysis = analyzeAlert(rawText);
  if (hasAccountDigits(analysis) || hasBalance(analysis) || hasLabelledAmount(analysis)) return true;
  return hasAnyCue(analysis.cues, BANK_CUES) || hasNameAt(analysis, 'at');
});
