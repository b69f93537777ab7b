import { isolate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shownProfession, shownTown } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Avatar, Badge, Button, ButtonRow, Card, Column, flex, MemberName, Row, Text } from '@/shared/ui';
import { useMe } from '@/store/session';

export function MeHeader() {
  const { t } = useTranslation(['me', 'common', 'profile']);
  const me = useMe();
  const subline = [shownProfession(me.profession), shownTown(me)].filter(Boolean).map(isolate).join(' · ');

  return (
    <Card style={styles.card}>
      <Avatar member={me} size="lg" />
      <Column gap="xxs" style={styles.words}>
        <MemberName member={me} variant="heading" align="center" />
        {subline ? (
          <Text tone="secondary" align="center">
            {subline}
          </Text>
        ) : null}
      </Column>
      <Row wrap style={flex.centre}>
        <Badge tone="warning" icon="trophy" label={t('common:points', { count: me.points })} />
        {me.creatorEligible && <Badge tone="success" icon="sparkles" label={t('creatorRole')} />}
        {me.demo && <Badge label={t('common:demo')} />}
      </Row>
      <View style={styles.actions}>
        <ButtonRow>
          <Button label={t('profile:editTitle')} variant="outline" href="/profile/edit" />
          <Button label={t('publicProfile')} variant="secondary" href={`/people/${me.id}`} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: space.xl },
  words: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', marginTop: space.xs },
});
