import { fieldMessages, inLanguage, newStatement, STATEMENT_LIMITS, type Photo } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation, usePhotoUpload } from '@/services/api';
import { choosePhotos, type LocalPhoto } from '@/shared/photos';
import { randomId } from '@/shared/randomId';
import { currentLanguage } from '@/shared/translations';
import {
  Button,
  Card,
  Column,
  Field,
  IconButton,
  Notice,
  Picture,
  ProgressBar,
  Row,
  showToast,
  thumbnail,
} from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';

interface DraftPhoto {
  key: string;
  uri: string;
  /** Once it is uploaded. */
  id?: string;
}

interface Draft {
  text: string;
  photos: DraftPhoto[];
}

const BLANK: Draft = { text: '', photos: [] };
const useDrafts = createAccountStore<Record<string, Draft | undefined>>('statementDrafts', () => ({}));

interface AttachmentProps {
  photo: DraftPhoto;
  number: number;
  onUploaded: (photo: Photo) => void;
  onRemove: () => void;
}

function Attachment({ photo, number, onUploaded, onRemove }: AttachmentProps) {
  const { t } = useTranslation(['market', 'common']);
  const { busy, progress, error, retry } = usePhotoUpload(photo.id ? null : photo, onUploaded);
  const again = error?.refused ? undefined : { label: t('common:retry'), onPress: retry };
  return (
    <Column gap="xs" style={(error ?? busy) ? styles.wholeLine : undefined}>
      <Row gap="xxs">
        <Picture uri={photo.uri} recyclingKey={photo.key} style={thumbnail} />
        <IconButton icon="close" variant="muted" label={t('photos.remove', { number })} onPress={onRemove} />
      </Row>
      {busy && <ProgressBar value={progress} label={t('common:photo.uploading')} />}
      {error && <Notice tone="danger" message={error.message} action={again} />}
    </Column>
  );
}

export function StatementForm({ escrowId }: { escrowId: string }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'statements' });

  const { text, photos } = useDrafts((drafts) => drafts[escrowId] ?? BLANK);
  const [fault, setFault] = useState<string>();

  // Uploads end in any order, so each change starts from the latest draft.
  const change = (next: (draft: Draft) => Partial<Draft>) =>
    useDrafts.setState(({ [escrowId]: draft = BLANK }) => ({ [escrowId]: { ...draft, ...next(draft) } }));
  const changePhotos = (next: (all: DraftPhoto[]) => DraftPhoto[]) =>
    change((draft) => ({ photos: next(draft.photos) }));
  const attach = (picked: LocalPhoto[]) =>
    changePhotos((all) =>
      [...all, ...picked.map(({ uri }) => ({ key: randomId(), uri }))].slice(0, STATEMENT_LIMITS.photos),
    );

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

  const room = STATEMENT_LIMITS.photos - photos.length;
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
      {photos.length > 0 && (
        <Row wrap gap="sm">
          {photos.map((photo, index) => (
            <Attachment
              key={photo.key}
              photo={photo}
              number={index + 1}
              onUploaded={({ id, thumbUrl: uri }) =>
                changePhotos((all) =>
                  all.map((each) => (each.key === photo.key ? { ...each, id, uri } : each)),
                )
              }
              onRemove={() => changePhotos((all) => all.filter(({ key }) => key !== photo.key))}
            />
          ))}
        </Row>
      )}
      <Button
        label={t('addPhotos')}
        icon="camera-outline"
        variant="outline"
        disabled={room === 0 || statement.isPending}
        onPress={() => choosePhotos({ title: t('addPhotos'), limit: room, onPicked: attach })}
      />
      <Button label={t('send')} busy={statement.isPending} onPress={send} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
});
