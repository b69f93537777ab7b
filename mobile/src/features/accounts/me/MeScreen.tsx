import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from '@/features/deletion';
import { inviteSomeone } from '@/features/joining';
import { NoticeAlerts } from '@/features/notices';
import { ProfileChecklistCard } from '@/features/profile';
import { refreshScreen, signOut, useFreshMe } from '@/services/api';
import { Button, confirm, ContactRow, type IconName, MenuRow, RowGroup, Screen, Section } from '@/shared/ui';
import { useCommunity } from '@/store/community';
import { useMe } from '@/store/session';
import { openLegalPage } from '../openLegalPage';
import { MeHeader } from './MeHeader';

const rowTo = (href: string, icon: IconName, label: string) => (
  <MenuRow icon={icon} label={label} onPress={() => router.push(href)} />
);

function SignOutButton() {
  const { t } = useTranslation('me', { keyPrefix: 'signOut' });
  const [busy, setBusy] = useState(false);

  async function ask() {
    const question = { title: t('title'), message: t('message'), confirmLabel: t('action') };
    if (!(await confirm({ ...question, icon: 'log-out-outline', destructive: true }))) return;
    setBusy(true);
    await signOut();
  }

  return (
    <Button
      label={t('action')}
      variant="danger"
      icon="log-out-outline"
      busy={busy}
      onPress={() => void ask()}
    />
  );
}

export function MeScreen() {
  const { t } = useTranslation(['me', 'joining', 'moderation']);
  const me = useMe();
  const community = useCommunity();
  useFreshMe();

  return (
    <Screen large scroll title={t('tabs.me')} onRefresh={refreshScreen}>
      <NoticeAlerts />
      <MeHeader />
      <ProfileChecklistCard />
      {me.role === 'admin' && (
        <RowGroup>{rowTo('/admin', 'shield-checkmark-outline', t('admin.title'))}</RowGroup>
      )}
      <Section quiet title={t('sections.activity')}>
        <RowGroup>
          {rowTo('/my-listings', 'pricetags-outline', t('myListings'))}
          {rowTo('/transactions', 'receipt-outline', t('myTransactions'))}
          {rowTo('/advertise', 'megaphone-outline', t('advertise'))}
          {rowTo('/creators', 'sparkles-outline', t('creatorHub'))}
        </RowGroup>
      </Section>
      <Section quiet title={t('sections.account')}>
        <RowGroup>
          {rowTo('/preferences', 'options-outline', t('preferences.title'))}
          {rowTo('/devices', 'phone-portrait-outline', t('devices.title'))}
          {rowTo('/notices', 'shield-outline', t('moderation:notices.title'))}
          {rowTo('/blocked', 'ban-outline', t('blocked.title'))}
          <DownloadDataRow />
          {rowTo('/delete-account', 'trash-outline', t('requestDeletion'))}
        </RowGroup>
      </Section>
      <Section quiet title={community?.name ?? t('sections.about')}>
        <RowGroup>
          <MenuRow icon="person-add-outline" label={t('joining:share.action')} onPress={inviteSomeone} />
          {community?.contact ? (
            <ContactRow label={t('joining:contact')} contact={community.contact} />
          ) : null}
          <MenuRow icon="document-text-outline" label={t('terms')} onPress={() => openLegalPage('terms')} />
          <MenuRow icon="lock-closed-outline" label={t('privacy')} onPress={() => openLegalPage('privacy')} />
        </RowGroup>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
