import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/shared/tokens';
import { Button, Row, Text, useCramped } from '@/shared/ui';

/** The seller's next step, beside the listing that the two are talking about. */
export function SellerBar({ title, onRequest }: { title: string; onRequest?: () => void }) {
  const { t } = useTranslation('chat');
  const lines = useCramped() ? 1 : 2;
  return (
    <Row wrap style={styles.bar}>
      <Text variant="label" numberOfLines={lines} style={styles.title}>
        {title}
      </Text>
      <Button
        variant="outline"
        size="small"
        label={t('requestPayment')}
        disabled={!onRequest}
        onPress={() => onRequest?.()}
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
  // The button takes a line of its own before it squeezes the title.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '35%', minWidth: 0 },
});
