import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { changeDraft } from './drafts';

interface Opening {
  memberId: string;
  /** Attached to the next message. */
  listingId?: string;
  /** Also words that message, unless the member has a draft there. */
  toBuy?: boolean;
}

export function useOpenChat() {
  const { t } = useTranslation('chat');
  const open = useApiMutation('openConversation');

  return ({ memberId, listingId, toBuy }: Opening) => {
    open.mutate(
      { body: { memberId, listingId } },
      {
        onSuccess({ id }) {
          if (listingId)
            changeDraft(id, ({ text }) => ({ listingId, text: text || (toBuy ? t('toBuy') : '') }));
          router.push(`/chat/${id}`);
        },
      },
    );
  };
}
