import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApiMutation, useApiQuery } from '@/services/api';
import { serverUrl } from '@/shared/serverUrl';
import { Button, ButtonRow, Card, copyLink, Hint, QueryView, Section, showToast, Text } from '@/shared/ui';

function LiveLink({ name, url }: { name: string; url: string }) {
  const { t } = useTranslation('adShops', { keyPrefix: 'link' });
  const revoke = useApiMutation('revokeAdReportLink', {
    question: {
      title: t('revokeTitle'),
      message: t('revokeHint'),
      confirmLabel: t('revokeConfirm'),
      destructive: true,
    },
    onSuccess: () => showToast(t('revoked')),
  });

  return (
    <>
      <Text variant="small" selectable>
        {url}
      </Text>
      <ButtonRow>
        <Button
          icon="copy-outline"
          label={t('copy')}
          onPress={() => copyLink(url, t('copied'), t('copyFailed'))}
        />
        <Button variant="secondary" label={t('open')} onPress={() => void Linking.openURL(url)} />
        <Button
          variant="danger"
          label={t('revoke')}
          busy={revoke.isPending}
          onPress={() => revoke.mutate({ body: { name } })}
        />
      </ButtonRow>
    </>
  );
}

export function ReportLink({ name }: { name: string }) {
  const { t } = useTranslation('adShops', { keyPrefix: 'link' });
  const link = useApiQuery('getAdReportLink', { query: { name } });
  const create = useApiMutation('createAdReportLink');
  return (
    <Section title={t('title')}>
      <Card>
        <Hint>{t('hint')}</Hint>
        <QueryView query={link}>
          {({ path }) =>
            path ? (
              <LiveLink name={name} url={serverUrl(path)} />
            ) : (
              <Button
                size="small"
                variant="outline"
                icon="link-outline"
                label={t('create')}
                busy={create.isPending}
                onPress={() => create.mutate({ body: { name } })}
              />
            )
          }
        </QueryView>
      </Card>
    </Section>
  );
}
