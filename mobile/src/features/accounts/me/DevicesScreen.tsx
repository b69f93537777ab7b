import { type Device, isolate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '@/services/api';
import { formatDate, formatRelative } from '@/shared/format';
import {
  Badge,
  Button,
  Card,
  Column,
  flex,
  Hint,
  IconDisc,
  QueryView,
  Row,
  Screen,
  showToast,
  Text,
} from '@/shared/ui';

function DeviceCard({ device }: { device: Device }) {
  const { t } = useTranslation('me');
  const title = device.name || t('devices.unnamed');
  const name = isolate(title);
  const signOut = useApiMutation('signOutDevice', {
    question: {
      title: t('devices.confirm', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    },
    onSuccess: () => showToast(t('devices.done')),
  });

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="phone-portrait-outline" tone={device.current ? 'success' : 'neutral'} />
        <Column gap="xxs" style={flex.fill}>
          <Text variant="strong">{title}</Text>
          <Hint>{t('devices.signedIn', { date: formatDate(device.createdAt) })}</Hint>
          {device.current ? (
            <Badge tone="success" label={t('devices.current')} />
          ) : (
            <Hint>{t('devices.lastUsed', { when: formatRelative(device.lastUsedAt) })}</Hint>
          )}
        </Column>
      </Row>
      {!device.current && (
        <Button
          label={t('signOut.action')}
          aria-label={t('devices.signOut', { name })}
          variant="danger"
          size="small"
          busy={signOut.isPending}
          onPress={() => signOut.mutate({ params: { id: device.id } })}
        />
      )}
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('me');
  const devices = useApiQuery('listDevices', {});
  return (
    <Screen scroll title={t('devices.title')} onRefresh={devices.refetch}>
      <Text tone="secondary">{t('devices.hint')}</Text>
      <QueryView query={devices}>
        {({ items }) => items.map((device) => <DeviceCard key={device.id} device={device} />)}
      </QueryView>
    </Screen>
  );
}
