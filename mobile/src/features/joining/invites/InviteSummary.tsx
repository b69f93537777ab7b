import { spacedInviteCode, type Invite } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '@/shared/format';
import { Badge, Column, Row, Text } from '@/shared/ui';

export function InviteSummary({
  invite: { label, code, state, uses, maxUses, expiresAt },
}: {
  invite: Invite;
}) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  return (
    <Column gap="xxs">
      <Row>
        <Text variant="strong" style={styles.label}>
          {label || spacedInviteCode(code)}
        </Text>
        <Badge label={t(`states.${state}`)} tone={state === 'valid' ? 'success' : 'neutral'} />
      </Row>
      <Text variant="small" tone="secondary">
        {maxUses === null ? t('used', { count: uses }) : t('usedOf', { uses, maxUses })}
      </Text>
      <Text variant="small" tone="secondary">
        {expiresAt ? t('until', { when: formatDateTime(expiresAt) }) : t('noExpiry')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
