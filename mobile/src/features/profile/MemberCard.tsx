import { isolate, type MemberSummary } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance, shownInterest, shownProfession, shownTown } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Avatar, Badge, Card, flex, Hint, Icon, MemberName, Row, Text, type IconName } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';

const SHOWN_INTERESTS = 3;

interface MemberCardProps {
  member: MemberSummary & {
    profession: string;
    city: string;
    cityId?: number | null;
    interests: string[];
    points: number;
    distanceKm?: number | null;
  };
  href?: string;
  /** Takes the avatar's place, on the member's own card. */
  portrait?: ReactNode;
  /** Stands in for what the member has yet to type, on their own card. */
  blanks?: Record<'name' | 'profession' | 'city' | 'interests', string>;
}

/** "Lisbon · 3 km away", or as much of it as is known. */
export function usePlaceLine(member: MemberCardProps['member']): string {
  const { t } = useTranslation('profile');
  const unit = usePreferences((preferences) => preferences.unit);
  const away = member.distanceKm && t('card.away', { distance: formatDistance(member.distanceKm, unit) });
  return [member.city && isolate(shownTown(member)), away].filter(Boolean).join(' · ');
}

const Fact = ({ icon, text }: { icon: IconName; text: string }) => (
  <Row gap="xs">
    <Icon name={icon} size="xs" tone="secondary" />
    <Hint numberOfLines={2} style={flex.shrink}>
      {text}
    </Hint>
  </Row>
);

/** A member as Discover shows them. */
export function MemberCard({ member, href, portrait, blanks }: MemberCardProps) {
  const { t } = useTranslation(['profile', 'common']);

  const profession = shownProfession(member.profession) || blanks?.profession;
  const place = usePlaceLine(member) || blanks?.city;
  const moreInterests = member.interests.length - SHOWN_INTERESTS;

  return (
    <Card href={href}>
      <View style={styles.top}>
        {portrait ?? <Avatar member={member} size="md" />}
        <View style={styles.words}>
          <MemberName
            member={{ ...member, displayName: member.displayName || (blanks?.name ?? '') }}
            variant="strong"
            tone={member.displayName ? 'default' : 'secondary'}
            numberOfLines={2}
          >
            {member.demo && <Badge label={t('common:demo')} />}
          </MemberName>
          {profession ? (
            <Text variant="small" tone={member.profession ? 'default' : 'secondary'} numberOfLines={1}>
              {profession}
            </Text>
          ) : null}
          {place ? <Fact icon="location-outline" text={place} /> : null}
        </View>
      </View>
      <Row gap="xs" wrap>
        {member.interests.slice(0, SHOWN_INTERESTS).map((interest) => (
          <Badge key={interest} label={shownInterest(interest)} />
        ))}
        {blanks && member.interests.length === 0 && <Badge label={blanks.interests} />}
        {moreInterests > 0 && <Badge label={t('card.moreInterests', { count: moreInterests })} />}
        <View style={styles.standing}>
          <Fact icon="trophy-outline" text={t('common:points', { count: member.points })} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  standing: { marginStart: 'auto', maxWidth: '100%' },
});
