import { createStore } from 'zustand/vanilla';

import type { ActivityDraft } from '../types/activity';

interface DraftStoreState {
  draft: ActivityDraft;
  updateDraft: (changes: Partial<ActivityDraft>) => void;
}

export function createDraftStore() {
  return createStore<DraftStoreState>((set) => ({
    draft: { name: '', type: 'training', deviceSerials: [], targets: [] },
    updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
  }));
}
