import { appendDraftText, EMPTY_DRAFT, type QuickAddDraft } from '@safi/core/quickAdd';

import { createAccountStore } from '@/session';

export interface Dictation {
  /** `hold` lasts while the add button is held. `sheet` is hands-free, inside the sheet. */
  mode: 'hold' | 'sheet';
  /** `cancelling`: the finger has slid away. `stopping`: the final transcript is awaited. */
  status: 'listening' | 'cancelling' | 'stopping';
  transcript: string;
  /** The latest input levels from 0 to 1, newest first. */
  levels: readonly number[];
}

interface QuickAddState {
  isOpen: boolean;
  draft: QuickAddDraft;
  dictation?: Dictation;
}

export const useQuickAddStore = createAccountStore<QuickAddState>(() => ({ isOpen: false, draft: EMPTY_DRAFT }));

export function updateDraft(getNextDraft: (draft: QuickAddDraft) => QuickAddDraft): void {
  useQuickAddStore.setState(({ draft }) => ({ draft: getNextDraft(draft) }));
}

export function startDictation(mode: Dictation['mode']): void {
  useQuickAddStore.setState({
    isOpen: mode === 'sheet',
    dictation: { mode, status: 'listening', transcript: '', levels: [] },
  });
}

export function updateDictation(getChanges: (dictation: Dictation) => Partial<Dictation>): void {
  useQuickAddStore.setState(({ dictation }) => ({
    dictation: dictation && { ...dictation, ...getChanges(dictation) },
  }));
}

export function stopDictation(): void {
  updateDictation(() => ({ status: 'stopping' }));
}

export function cancelDictation(): void {
  useQuickAddStore.setState({ dictation: undefined });
}

/** Opens the preview with `text` after any unsaved text, and with `isVoice` starts listening. It never posts. */
export function openQuickAdd({ text, isVoice }: { text?: string; isVoice?: boolean } = {}): void {
  if (text) updateDraft((draft) => (draft.text === text ? draft : appendDraftText(draft, text)));
  if (isVoice) startDictation('sheet');
  else useQuickAddStore.setState({ isOpen: true, dictation: undefined });
}

export function previewTranscript(transcript: string): void {
  updateDraft((draft) => ({ ...appendDraftText(draft, transcript), source: 'voice' }));
  openQuickAdd();
}

export function resetQuickAdd(): void {
  useQuickAddStore.setState({ isOpen: false, dictation: undefined, draft: EMPTY_DRAFT });
}
