import { createAccountStore } from '@/store/accountStore';

interface Draft {
  text: string;
  /** Goes with the next message. */
  listingId?: string;
}

const EMPTY: Draft = { text: '' };

const useDrafts = createAccountStore<Partial<Record<string, Draft>>>('chatDrafts', () => ({}));

export const useDraft = (conversationId: string) => useDrafts((drafts) => drafts[conversationId] ?? EMPTY);

export function changeDraft(conversationId: string, change: (draft: Draft) => Partial<Draft>) {
  useDrafts.setState(({ [conversationId]: current = EMPTY, ...others }) => {
    const draft = { ...current, ...change(current) };
    return draft.text || draft.listingId ? { ...others, [conversationId]: draft } : others;
  }, true);
}
