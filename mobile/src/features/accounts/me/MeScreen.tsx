import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from '@/features/deletion';
import { inviteSomeone } from '@/features/joining';
import { NoticeAlerts } from '@/features/notices';
import { ProfileChecklistCard } from '@/features/profile';
import { refreshScreen, signOut, useFreshMe } from '@/services/api';
import { Button, confirm, ContactRow, MenuRow, RowGroup, Screen, Section } from '@/shared/ui';
import { useCommunity } from '@/store/community';
import { useMe } from '@/store/session';
import { openLegalPage } from '../openLegalPage';
import { MeHeader } from './MeHeader';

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
  const { t } = useTranslation([
    'me',
    'joining',
    'moderation',
    'market',
    'escrow',
    'advertise',
    'creators',
    'signIn',
  ]);
  const me = useMe();
  const community = useCommunity();
  useFreshMe();

  return (
    <Screen large scroll title={t('tabs.me')} onRefresh={refreshScreen}>
      <NoticeAlerts />
      <MeHeader />
      <ProfileChecklistCard />
      {me.role === 'admin' && (
        <RowGroup>
          <MenuRow icon="shield-checkmark-outline" label={t('admin.title')} href="/admin" />
        </RowGroup>
      )}
      <Section quiet title={t('sections.activity')}>
        <RowGroup>
          <MenuRow icon="pricetags-outline" label={t('market:mine.title')} href="/my-listings" />
          <MenuRow icon="receipt-outline" label={t('escrow:transactions.title')} href="/transactions" />
          <MenuRow icon="megaphone-outline" label={t('advertise:title')} href="/advertise" />
          <MenuRow icon="sparkles-outline" label={t('creators:title')} href="/creators" />
        </RowGroup>
      </Section>
      <Section quiet title={t('sections.account')}>
        <RowGroup>
          <MenuRow icon="options-outline" label={t('preferences.title')} href="/preferences" />
          <MenuRow icon="phone-portrait-outline" label={t('devices.title')} href="/devices" />
          <MenuRow icon="shield-outline" label={t('moderation:notices.title')} href="/notices" />
          <MenuRow icon="ban-outline" label={t('blocked.title')} href="/blocked" />
          <DownloadDataRow />
          <MenuRow icon="trash-outline" label={t('requestDeletion')} href="/delete-account" />
        </RowGroup>
      </Section>
      <Section quiet title={community?.name ?? t('sections.about')}>
        <RowGroup>
          <MenuRow icon="person-add-outline" label={t('joining:share.action')} onPress={inviteSomeone} />
          {community?.contact ? (
            <ContactRow label={t('joining:contact')} contact={community.contact} />
          ) : null}
          <MenuRow
            icon="document-text-outline"
            label={t('signIn:terms')}
            onPress={() => openLegalPage('terms')}
          />
          <MenuRow
            icon="lock-closed-outline"
            label={t('signIn:privacy')}
            onPress={() => openLegalPage('privacy')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
