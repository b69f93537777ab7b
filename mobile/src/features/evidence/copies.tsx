import {
  isolate,
  type ChatCopy,
  type ListingCopy,
  type MemberSummary,
  type ProfileCopy,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime, formatPrice, memberName } from '@/shared/format';
import { colors, radii, space, tints } from '@/shared/tokens';
import { Badge, Card, Column, Hint, Text } from '@/shared/ui';
import { PhotoStrip } from './PhotoStrip';

export function ListingCopyCard({ listing }: { listing: ListingCopy }) {
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="strong">{listing.title}</Text>
        <Text variant="price">{formatPrice(listing.price, listing.currency)}</Text>
      </Column>
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <PhotoStrip photos={listing.photos} />
    </Card>
  );
}

export function ProfileCopyCard({ profile }: { profile: ProfileCopy }) {
  const { displayName, profession, city, interests, bio, website, phone, openingHours } = profile;
  const facts = [profession, city, ...interests, website, phone, openingHours].filter(Boolean);
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="strong">{displayName}</Text>
        {facts.length > 0 && <Hint>{facts.map(isolate).join(' · ')}</Hint>}
      </Column>
      {bio ? <Text selectable>{bio}</Text> : null}
      <PhotoStrip photos={profile.photos} />
    </Card>
  );
}

interface ChatCopyProps {
  chat: ChatCopy;
  left: MemberSummary;
  right: MemberSummary;
  reportedId?: string;
}

export function ChatCopyCard({ chat, left, right, reportedId }: ChatCopyProps) {
  const { t } = useTranslation('moderation', { keyPrefix: 'copy' });
  return (
    <Card>
      {(chat.cut || chat.messages.length === 0) && <Hint>{t(chat.cut ? 'cut' : 'noMessages')}</Hint>}
      {chat.messages.map(({ id, senderId, kind, text, photos, sentAt }) => (
        <Column
          key={id}
          gap="xs"
          style={[
            styles.message,
            senderId === right.id && styles.right,
            id === reportedId && styles.reported,
          ]}
        >
          <Text variant="caption">
            {`${isolate(memberName(senderId === right.id ? right : left))} · ${formatDateTime(sentAt)}`}
          </Text>
          {id === reportedId && <Badge tone="danger" icon="flag" label={t('reported')} />}
          {kind === 'paymentRequest' && <Text variant="label">{t('paymentRequest')}</Text>}
          {text ? <Text selectable>{text}</Text> : null}
          <PhotoStrip photos={photos} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  right: { alignSelf: 'flex-end', backgroundColor: tints.info.fill },
  reported: { backgroundColor: tints.danger.fill },
});
