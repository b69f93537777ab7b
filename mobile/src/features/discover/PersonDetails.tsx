import type { Person, PersonCard } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaceLine } from '@/features/profile';
import { formatMonth, formatNumber, shownInterest, shownProfession } from '@/shared/format';
import { colors, radii, sizes, space } from '@/shared/tokens';
import {
  Avatar,
  Badge,
  Card,
  colorsOfMember,
  Column,
  Divider,
  flex,
  Hint,
  MemberName,
  Row,
  Section,
  Skeleton,
  Text,
} from '@/shared/ui';
import { BusinessContacts, BusinessHeader } from './BusinessHeader';

const COVER_HEIGHT = 88;

/** Only their card, until the whole profile has arrived. */
export type KnownPerson = PersonCard & Partial<Person>;

function PersonalHeader({ person, place }: { person: KnownPerson; place: string }) {
  return (
    <>
      <LinearGradient colors={colorsOfMember(person.id)} end={{ x: 1, y: 1 }} style={styles.cover} />
      <Column gap="xs" style={styles.introduction}>
        <View style={styles.ring}>
          <Avatar member={person} size="xl" />
        </View>
        <MemberName member={person} variant="heading" align="center" />
        {person.profession !== '' && (
          <Text variant="bodyStrong" align="center">
            {shownProfession(person.profession)}
          </Text>
        )}
        {place !== '' && (
          <Text tone="secondary" align="center">
            {place}
          </Text>
        )}
      </Column>
      <Divider />
    </>
  );
}

const Figure = ({ value, label }: { value: string; label: string }) => (
  <View accessible style={styles.figure}>
    <Text variant="strong" align="center">
      {value}
    </Text>
    <Hint align="center">{label}</Hint>
  </View>
);

function Introduction({ person }: { person: KnownPerson }) {
  const { t } = useTranslation(['discover', 'common']);
  const place = usePlaceLine(person);
  const Header = person.business ? BusinessHeader : PersonalHeader;

  return (
    <Card flush>
      <Header person={person} place={place} />
      <Column style={styles.standing}>
        {person.createdAt && (
          <Row wrap>
            <Figure value={formatMonth(person.createdAt)} label={t('person.since')} />
            <Figure value={formatNumber(person.completedSales ?? 0)} label={t('person.sales')} />
          </Row>
        )}
        <Row wrap style={flex.centre}>
          <Badge icon="trophy" tone="warning" label={t('common:points', { count: person.points })} />
          {person.demo && <Badge label={t('common:demo')} />}
        </Row>
      </Column>
    </Card>
  );
}

/** Everything that a member has said about themselves. Empty parts are left out. */
export function PersonDetails({ person }: { person: KnownPerson }) {
  const { t } = useTranslation('discover', { keyPrefix: 'person' });
  return (
    <>
      <Introduction person={person} />
      {person.business && <BusinessContacts business={person.business} />}
      {person.bio ? (
        <Section title={t('about')}>
          <Card>
            <Text selectable>{person.bio}</Text>
          </Card>
        </Section>
      ) : null}
      {person.interests.length > 0 && (
        <Section title={t('interests')}>
          <Card>
            <Row wrap>
              {[...new Set(person.interests.map(shownInterest))].map((interest) => (
                <Badge key={interest} label={interest} tone="info" />
              ))}
            </Row>
          </Card>
        </Section>
      )}
    </>
  );
}

export const PersonSkeleton = () => (
  <Card style={styles.skeleton}>
    <Skeleton width={sizes.avatar.xl} height={sizes.avatar.xl} radius="pill" />
    <Skeleton width="50%" height={space.xl} />
    <Skeleton width="35%" />
  </Card>
);

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  introduction: { padding: space.lg, paddingTop: 0 },
  ring: {
    alignSelf: 'center',
    marginTop: -sizes.avatar.xl / 2,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  standing: { padding: space.md },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  skeleton: { alignItems: 'center', paddingVertical: space.xl },
});
