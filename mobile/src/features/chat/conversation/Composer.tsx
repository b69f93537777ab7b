import { inLanguage, messageText } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { choosePhotos, keepAcrossReload, type LocalPhoto } from '@/shared/photos';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { currentLanguage } from '@/shared/translations';
import { flex, IconButton, inputStyles, Notice, Row } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { outboxHasRoomFor, queueMessage } from '@/store/outbox';
import { changeDraft, useDraft } from '../drafts';
import { AttachedListing } from './AttachedListing';
import { inputBehaviour } from './inputBehaviour';

const MAX_INPUT_HEIGHT = 120;

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('chat');
  const online = useOnline();
  const { text, listingId } = useDraft(conversationId);
  const [fault, setFault] = useState<string>();
  const [focused, setFocused] = useState(false);
  const ready = online && text.trim() !== '';

  function type(typed: string) {
    setFault(undefined);
    changeDraft(conversationId, () => ({ text: typed }));
  }

  function sendText() {
    if (!ready) return;
    const { data: body, error } = messageText.safeParse(text, inLanguage(currentLanguage()));
    if (error) return setFault(error.issues[0]?.message);
    queueMessage({ conversationId, kind: 'text', body, listingId });
    changeDraft(conversationId, () => ({ text: '', listingId: undefined }));
  }

  async function sendPhoto(picked: LocalPhoto) {
    const kept = await keepAcrossReload(picked).catch(() => picked);
    const file = outboxHasRoomFor(kept) ? kept : picked;
    queueMessage({ conversationId, kind: 'image', body: '', file, listingId });
    changeDraft(conversationId, () => ({ listingId: undefined }));
  }

  const behaviour = inputBehaviour(sendText);
  return (
    <>
      {listingId && (
        <Row gap="xs">
          <AttachedListing id={listingId} style={flex.fill} />
          <IconButton
            icon="close"
            variant="muted"
            label={t('listing.detach')}
            onPress={() => changeDraft(conversationId, () => ({ listingId: undefined }))}
          />
        </Row>
      )}
      {fault && <Notice tone="danger" message={fault} />}
      <Row style={styles.bar}>
        <IconButton
          icon="image-outline"
          label={t('composer.addPhoto')}
          disabled={!online}
          onPress={() =>
            choosePhotos({ title: t('composer.addPhoto'), onPicked: ([file]) => void sendPhoto(file) })
          }
        />
        <View style={[inputStyles.box, styles.box, focused && inputStyles.focused]}>
          <TextInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.textSecondary}
            value={text}
            onChangeText={type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...behaviour}
            style={[inputStyles.input, styles.input, behaviour.style]}
          />
        </View>
        <IconButton
          icon="send"
          repeatable
          variant={ready ? 'primary' : 'muted'}
          label={t('composer.send')}
          disabled={!ready}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end', marginLeft: -space.sm, marginBottom: -space.xs },
  box: { flex: 1, minHeight: sizes.touch, borderRadius: radii.sheet },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingTop: space.md, paddingBottom: space.md },
});
