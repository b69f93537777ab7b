import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuRow, RowGroup, Screen, Section } from '@/shared/ui';

const MENU = [
  {
    title: 'queues',
    rows: [
      ['disputes', 'alert-circle-outline'],
      ['reports', 'flag-outline'],
      ['reportedAds', 'eye-off-outline'],
      ['deletions', 'trash-outline'],
    ],
  },
  {
    title: 'manage',
    rows: [
      ['ads', 'megaphone-outline'],
      ['programmes', 'sparkles-outline'],
      ['members', 'people-outline'],
      ['points', 'trophy-outline'],
      ['log', 'document-text-outline'],
    ],
  },
] as const;

const hrefOf = (page: string) => `/admin/${page === 'reportedAds' ? 'ads?show=reported' : page}`;

export function AdminMenuScreen() {
  const { t } = useTranslation('me', { keyPrefix: 'admin' });
  return (
    <Screen title={t('title')} scroll>
      {MENU.map(({ title, rows }) => (
        <Section key={title} quiet title={t(title)}>
          <RowGroup>
            {rows.map(([page, icon]) => (
              <MenuRow key={page} icon={icon} label={t(page)} onPress={() => router.push(hrefOf(page))} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
