import type { ListingDetail } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shownProfession } from '@/shared/format';
import { Avatar, Badge, Card, Icon, MemberName, Row, Text } from '@/shared/ui';

export function SellerCard({ seller }: Pick<ListingDetail, 'seller'>) {
  const { t } = useTranslation();
  return (
    <Card role="link" onPress={() => router.push(`/people/${seller.id}`)}>
      <Row gap="md">
        <Avatar member={seller} size="md" />
        <View style={styles.words}>
          <MemberName member={seller} variant="strong" numberOfLines={2} />
          {seller.profession !== '' && (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {shownProfession(seller.profession)}
            </Text>
          )}
          <Text variant="small" tone="secondary">
            {t('points', { count: seller.points })}
          </Text>
        </View>
        {seller.demo && <Badge label={t('demo')} />}
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
