import type { ChatMessage } from '@marketplace/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaymentCard } from '@/features/escrow';
import { formatDate, formatTime } from '@/shared/format';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Button, flex, Notice, ProgressBar, Row, Text } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { dropMessage, type Outgoing, retryMessage } from '@/store/outbox';
import { useUploadProgress } from '../uploadPatiently';
import { AttachedListing } from './AttachedListing';
import { ChatPhoto, PHOTO_WIDTH, UnsentPhoto } from './ChatPhoto';
import { MessageText } from './MessageText';

interface BubbleProps {
  message: Pick<ChatMessage, 'kind' | 'body' | 'listingId'>;
  mine: boolean;
  children: ReactNode;
}

function Bubble({ message: { kind, body, listingId }, mine, children }: BubbleProps) {
  return (
    <View style={[styles.row, mine && styles.rowOfMine]}>
      {listingId && kind !== 'paymentRequest' && <AttachedListing id={listingId} style={styles.card} />}
      {kind === 'text' && (
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <MessageText body={body} mine={mine} />
        </View>
      )}
      {children}
    </View>
  );
}

interface MessageRowProps {
  message: ChatMessage;
  mine: boolean;
  /** The sender's name, which screen readers need in place of the side that a bubble is on. */
  sender: string;
  startsDay: boolean;
}

export const MessageRow = memo(function MessageRow({ message, mine, sender, startsDay }: MessageRowProps) {
  const { photo, escrowId, sentAt } = message;
  return (
    <View>
      {startsDay && (
        <Text variant="captionStrong" tone="secondary" align="center" style={styles.day}>
          {formatDate(sentAt)}
        </Text>
      )}
      <Bubble message={message} mine={mine}>
        {photo && <ChatPhoto photo={photo} />}
        {escrowId && <PaymentCard escrowId={escrowId} />}
        <View accessible role="note" aria-label={`${sender}, ${formatTime(sentAt)}`}>
          <Text variant="caption">{formatTime(sentAt)}</Text>
        </View>
      </Bubble>
    </View>
  );
});

export function OutgoingRow({ message }: { message: Outgoing }) {
  const { t } = useTranslation(['chat', 'common']);
  const online = useOnline();
  const { clientId, kind, body, file, photo, refusal } = message;
  const progress = useUploadProgress((uploads) => uploads[clientId] ?? 0);
  const discard = <Button variant="link" label={t('discard')} onPress={() => dropMessage(clientId)} />;
  return (
    <Bubble message={message} mine>
      {kind === 'image' && <UnsentPhoto file={file} photo={photo} />}
      {!body && refusal === undefined && (
        <Row gap="md" style={styles.upload}>
          <View style={flex.fill}>
            <ProgressBar value={progress} label={t('common:photo.uploading')} />
          </View>
          {discard}
        </Row>
      )}
      {refusal === undefined ? (
        <Text variant="caption">{t('sending')}</Text>
      ) : (
        <>
          <Notice tone="danger" title={t('notSent')} message={refusal} style={styles.card} />
          <Row gap="lg" wrap>
            {discard}
            <Button
              variant="link"
              label={t('common:retry')}
              disabled={!online}
              onPress={() => retryMessage(clientId)}
            />
          </Row>
        </>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  rowOfMine: { alignItems: 'flex-end' },
  day: { paddingVertical: space.sm },
  card: { width: 260, maxWidth: '90%' },
  upload: { width: PHOTO_WIDTH },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
  },
  mine: { backgroundColor: colors.primary, borderColor: colors.primary, borderBottomRightRadius: radii.xs },
  theirs: { backgroundColor: colors.card, borderColor: colors.border, borderBottomLeftRadius: radii.xs },
});
