import type { EscrowNews } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Notice } from '@/shared/ui';
import { newsInWords } from '../words';

/** The escrow's own card may be far up the history, so its latest change has a row where it happened. */
export function NewsRow({ news: { escrowId, event, at } }: { news: EscrowNews }) {
  const { t } = useTranslation('escrow');
  return (
    <Notice
      tone={event === 'reminder' ? 'warning' : 'info'}
      icon="lock-closed"
      title={newsInWords(event)}
      message={formatDateTime(at)}
      action={{ label: t('card.open'), href: `/escrow/${escrowId}` }}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { marginVertical: space.sm } });
