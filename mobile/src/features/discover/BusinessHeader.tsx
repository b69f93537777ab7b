import type { BusinessDetails, PersonCard } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shownProfession } from '@/shared/format';
import { colors, radii, space } from '@/shared/tokens';
import {
  Avatar,
  colorsOfMember,
  Column,
  ContactRow,
  flex,
  Hint,
  Icon,
  MemberName,
  MenuRow,
  openContact,
  Row,
  RowGroup,
  Text,
} from '@/shared/ui';

/** Both ends of the gradient are dark, so that white text keeps its contrast all over it. */
export function BusinessHeader({ person, place }: { person: PersonCard; place: string }) {
  const { t } = useTranslation('discover', { keyPrefix: 'person' });
  return (
    <LinearGradient
      colors={[colors.navy, colorsOfMember(person.id)[0]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.header}
    >
      <View style={styles.ring}>
        <Avatar member={person} size="lg" />
      </View>
      <Row gap="xs">
        <Icon name="storefront" size="sm" tone="onFill" />
        <Text variant="overline" tone="onFill">
          {t('business')}
        </Text>
      </Row>
      <MemberName member={person} variant="heading" tone="onFill" align="center" />
      {[shownProfession(person.profession), place].filter(Boolean).map((line) => (
        <Text key={line} tone="onFill" align="center" style={styles.line}>
          {line}
        </Text>
      ))}
    </LinearGradient>
  );
}

export function BusinessContacts({
  business: { website, phone, openingHours },
}: {
  business: BusinessDetails;
}) {
  const { t } = useTranslation('profile', { keyPrefix: 'business' });
  if (!website && !phone && !openingHours) return null;
  return (
    <RowGroup>
      {website !== '' && <ContactRow icon="globe-outline" label={t('website')} contact={website} />}
      {phone !== '' && (
        <MenuRow icon="call-outline" label={t('phone')} hint={phone} onPress={() => openContact(phone)} />
      )}
      {openingHours !== '' && (
        <Row gap="md" style={styles.hours}>
          <Icon name="time-outline" size={22} tone="secondary" />
          <Column gap="xxs" style={flex.fill}>
            <Text variant="bodyStrong">{t('openingHours')}</Text>
            <Hint selectable>{openingHours}</Hint>
          </Column>
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.xs, padding: space.lg, paddingTop: space.xl },
  ring: { marginBottom: space.xs, padding: space.xs, borderRadius: radii.pill, backgroundColor: colors.card },
  line: { maxWidth: '100%' },
  hours: { paddingVertical: space.sm },
});
