import { DELETION_DAYS } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { Button, Card, Column, flex, IconDisc, Notice, Row, Screen, Text } from '@/shared/ui';
import { setMe } from '@/store/session';

const CONSEQUENCES = [
  ['now', 'eye-off-outline'],
  ['later', 'trash-outline'],
  ['kept', 'receipt-outline'],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('deletion');
  const request = useApiMutation('requestDeletion', {
    question: {
      title: t('confirm.title'),
      message: t('confirm.message', { days: DELETION_DAYS }),
      confirmLabel: t('confirm.yes'),
      icon: 'trash-outline',
      destructive: true,
    },
    onSuccess: setMe,
    onError: () => undefined,
  });
  const seeTransactions = { label: t('seeTransactions'), href: '/transactions' };

  return (
    <Screen
      title={t('title')}
      scroll
      footer={
        <>
          {request.error && (
            <Notice
              tone="danger"
              message={request.error.message}
              action={request.error.status === 409 ? seeTransactions : undefined}
            />
          )}
          <Button
            label={t('request')}
            variant="danger"
            busy={request.isPending}
            onPress={() => request.mutate({})}
          />
        </>
      }
    >
      <Column>
        {CONSEQUENCES.map(([when, icon]) => (
          <Card key={when}>
            <Row gap="md">
              <IconDisc icon={icon} tone="neutral" size="xs" />
              <Text variant="strong" heading={2} style={flex.fill}>
                {t(`${when}.title`, { days: DELETION_DAYS })}
              </Text>
            </Row>
            <Text tone="secondary">{t(`${when}.text`)}</Text>
          </Card>
        ))}
      </Column>
    </Screen>
  );
}
