import { create } from 'zustand';

interface DraftState {
  draftsByKey: Record<string, string>;
}

/** Unsent notes. They outlive their screen, so that leaving it loses no typed text. */
export const useDraftStore = create<DraftState>(() => ({ draftsByKey: {} }));

export function useDraft(key: string): [draft: string, setDraft: (text: string) => void] {
  const draft = useDraftStore((state) => state.draftsByKey[key] ?? '');

  function setDraft(text: string): void {
    useDraftStore.setState((state) => ({ draftsByKey: { ...state.draftsByKey, [key]: text } }));
  }

  return [draft, setDraft];
}
