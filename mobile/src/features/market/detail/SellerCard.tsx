import type { ListingDetail } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shownProfession } from '@/shared/format';
import { Avatar, Badge, Card, flex, Hint, Icon, MemberName, Row } from '@/shared/ui';

export function SellerCard({ seller }: Pick<ListingDetail, 'seller'>) {
  const { t } = useTranslation();
  return (
    <Card role="link" href={`/people/${seller.id}`}>
      <Row gap="md">
        <Avatar member={seller} size="md" />
        <View style={flex.fill}>
          <MemberName member={seller} variant="strong" numberOfLines={2}>
            {seller.demo && <Badge label={t('demo')} />}
          </MemberName>
          {seller.profession !== '' && <Hint numberOfLines={2}>{shownProfession(seller.profession)}</Hint>}
          <Hint>{t('points', { count: seller.points })}</Hint>
        </View>
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
    </Card>
  );
}
