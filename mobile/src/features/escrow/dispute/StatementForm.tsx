import { fieldMessages, inLanguage, newStatement, STATEMENT_LIMITS } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DraftPhoto, PhotoGrid } from '@/features/editing';
import { useApiMutation } from '@/services/api';
import { currentLanguage } from '@/shared/translations';
import { Button, Card, Field, showToast } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';

interface Draft {
  text: string;
  photos: DraftPhoto[];
}

const BLANK: Draft = { text: '', photos: [] };
const useDrafts = createAccountStore<Record<string, Draft | undefined>>('statementDrafts', () => ({}));

export function StatementForm({ escrowId }: { escrowId: string }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'statements' });

  const { text, photos } = useDrafts((drafts) => drafts[escrowId] ?? BLANK);
  const [fault, setFault] = useState<string>();

  const change = (next: (draft: Draft) => Partial<Draft>) =>
    useDrafts.setState(({ [escrowId]: draft = BLANK }) => ({ [escrowId]: { ...draft, ...next(draft) } }));

  const statement = useApiMutation('addStatement', {
    onError: (error) => setFault(error.message),
    onSuccess() {
      useDrafts.setState({ [escrowId]: undefined });
      showToast(t('sent'));
    },
  });

  function send() {
    const photoIds = photos.flatMap(({ id }) => id ?? []);
    const { data: body, error } = newStatement.safeParse({ text, photoIds }, inLanguage(currentLanguage()));
    if (error) return setFault(fieldMessages(error).text);
    if (photoIds.length < photos.length) return setFault(t('uploading'));
    setFault(undefined);
    statement.mutate({ params: { id: escrowId }, body });
  }

  return (
    <Card>
      <Field
        label={t('label')}
        value={text}
        onChangeText={(typed) => change(() => ({ text: typed }))}
        max={STATEMENT_LIMITS.text.max}
        editable={!statement.isPending}
        error={fault}
        multiline
      />
      <PhotoGrid
        photos={photos}
        max={STATEMENT_LIMITS.photos}
        addLabel={t('addPhotos')}
        change={(next) => change((draft) => ({ photos: next(draft.photos) }))}
        disabled={statement.isPending}
      />
      <Button label={t('send')} busy={statement.isPending} onPress={send} />
    </Card>
  );
}
