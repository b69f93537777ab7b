import { spacedInviteCode, type Invite } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/shared/format';
import { Badge, Column, flex, Hint, Row, Text } from '@/shared/ui';

export function InviteSummary({
  invite: { label, code, state, uses, maxUses, expiresAt },
}: {
  invite: Invite;
}) {
  const { t } = useTranslation('joining', { keyPrefix: 'invites' });
  return (
    <Column gap="xxs">
      <Row wrap style={flex.spread}>
        <Text variant="strong" style={flex.shrink}>
          {label || spacedInviteCode(code)}
        </Text>
        <Badge label={t(`states.${state}`)} tone={state === 'valid' ? 'success' : 'neutral'} />
      </Row>
      <Hint>{maxUses === null ? t('used', { count: uses }) : t('usedOf', { uses, maxUses })}</Hint>
      <Hint>{expiresAt ? t('until', { when: formatDateTime(expiresAt) }) : t('noExpiry')}</Hint>
    </Column>
  );
}
