import { isolate, type Person } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/shared/format';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Avatar, Badge, Card, colorsOfMember, Column, Row, Section, Skeleton, Text } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';

const COVER_HEIGHT = 88;

function Introduction({ person }: { person: Person }) {
  const { t } = useTranslation(['discover', 'common']);
  const unit = usePreferences((preferences) => preferences.unit);
  const place = [
    person.city && isolate(person.city),
    person.distanceKm && t('person.away', { distance: formatDistance(person.distanceKm, unit) }),
  ].filter(Boolean);

  return (
    <Card flush>
      <LinearGradient colors={colorsOfMember(person.id)} end={{ x: 1, y: 1 }} style={styles.cover} />
      <Column gap="xs" style={styles.introduction}>
        <View style={styles.ring}>
          <Avatar member={person} size="xl" />
        </View>
        <Text variant="heading" align="center">
          {person.displayName}
        </Text>
        {person.profession ? (
          <Text variant="bodyStrong" align="center">
            {person.profession}
          </Text>
        ) : null}
        {place.length > 0 && (
          <Text tone="secondary" align="center">
            {place.join(' · ')}
          </Text>
        )}
        <Row wrap style={styles.badges}>
          <Badge icon="trophy" tone="warning" label={t('common:points', { count: person.points })} />
          {person.demo && <Badge label={t('common:demo')} />}
        </Row>
      </Column>
    </Card>
  );
}

/** Everything that a member has said about themselves. Empty parts are left out. */
export function PersonDetails({ person }: { person: Person }) {
  const { t } = useTranslation('discover', { keyPrefix: 'person' });
  return (
    <>
      <Introduction person={person} />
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
              {person.interests.map((interest) => (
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
  badges: { justifyContent: 'center', marginTop: space.xs },
  skeleton: { alignItems: 'center', paddingVertical: space.xl },
});
