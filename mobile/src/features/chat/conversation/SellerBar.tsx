import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/shared/tokens';
import { Button, flex, Row, Text } from '@/shared/ui';

/** The seller's next step, beside the listing that the two are talking about. */
export function SellerBar({ title, onRequest }: { title: string; onRequest?: () => void }) {
  const { t } = useTranslation('chat');
  return (
    <Row style={styles.bar}>
      <Text variant="label" numberOfLines={2} style={flex.fill}>
        {title}
      </Text>
      <Button
        variant="outline"
        size="small"
        label={t('requestPayment')}
        disabled={!onRequest}
        onPress={() => onRequest?.()}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  action: { maxWidth: '65%' },
});
