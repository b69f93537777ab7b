import { isolate, type MemberSummary } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance, shownInterest, shownProfession, shownTown } from '@/shared/format';
import { colors, radii, space } from '@/shared/tokens';
import { Avatar, Badge, Card, colorsOfMember, Icon, MemberName, Row, Text } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';

const SHOWN_INTERESTS = 3;
const STRIP_HEIGHT = 40;

interface MemberCardProps {
  member: MemberSummary & {
    profession: string;
    city: string;
    cityId?: number | null;
    interests: string[];
    points: number;
    distanceKm?: number | null;
  };
  onPress?: () => void;
  /** Takes the avatar's place, on the member's own card. */
  portrait?: ReactNode;
  /** Stands in for what the member has yet to type, on their own card. */
  blanks?: Record<'name' | 'profession' | 'city', string>;
}

/** A member as Discover shows them. */
export function MemberCard({ member, onPress, portrait, blanks }: MemberCardProps) {
  const { t } = useTranslation(['profile', 'common']);
  const unit = usePreferences((preferences) => preferences.unit);
  const profession = shownProfession(member.profession) || blanks?.profession;
  const place = [
    member.city ? isolate(shownTown(member)) : blanks?.city,
    member.distanceKm && t('card.away', { distance: formatDistance(member.distanceKm, unit) }),
  ].filter(Boolean);
  const moreInterests = member.interests.length - SHOWN_INTERESTS;

  return (
    <Card flush onPress={onPress}>
      <LinearGradient
        colors={colorsOfMember(member.id)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.strip}
      />
      <View style={styles.top}>
        <View style={styles.ring}>{portrait ?? <Avatar member={member} size="md" />}</View>
        <View style={styles.words}>
          <MemberName
            member={{ ...member, displayName: member.displayName || (blanks?.name ?? '') }}
            variant="strong"
            tone={member.displayName ? 'default' : 'secondary'}
            numberOfLines={2}
          />
          {profession ? (
            <Text variant="label" tone={member.profession ? 'default' : 'secondary'} numberOfLines={1}>
              {profession}
            </Text>
          ) : null}
          {place.length > 0 && (
            <Row gap="xs">
              <Icon name="location-outline" size="xs" tone="secondary" />
              <Text variant="small" tone="secondary" numberOfLines={2} style={styles.shrink}>
                {place.join(' · ')}
              </Text>
            </Row>
          )}
        </View>
      </View>
      {member.interests.length > 0 && (
        <Row gap="xs" wrap style={styles.interests}>
          {member.interests.slice(0, SHOWN_INTERESTS).map((interest) => (
            <Badge key={interest} label={shownInterest(interest)} tone="info" />
          ))}
          {moreInterests > 0 && <Badge label={t('card.moreInterests', { count: moreInterests })} />}
        </Row>
      )}
      <Row gap="xs" style={styles.marks}>
        {member.demo && <Badge label={t('common:demo')} />}
        <Badge icon="trophy" tone="warning" label={t('common:points', { count: member.points })} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, padding: space.md, paddingTop: 0 },
  ring: { marginTop: -space.xl, padding: 3, borderRadius: radii.pill, backgroundColor: colors.card },
  words: { flex: 1, gap: space.xxs, paddingTop: space.sm },
  shrink: { flexShrink: 1 },
  interests: { paddingHorizontal: space.md, paddingBottom: space.md },
  marks: { position: 'absolute', top: 0, right: space.md, height: STRIP_HEIGHT },
});
