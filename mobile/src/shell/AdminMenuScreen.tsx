import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { CountBadge, MenuRow, RowGroup, Screen, Section } from '@/shared/ui';

const MENU = [
  {
    title: 'queues',
    rows: [
      ['applications', 'person-add-outline'],
      ['disputes', 'alert-circle-outline'],
      ['reports', 'flag-outline'],
      ['reportedAds', 'eye-off-outline'],
      ['adRequests', 'megaphone-outline'],
      ['deletions', 'trash-outline'],
    ],
  },
  {
    title: 'manage',
    rows: [
      ['community', 'settings-outline'],
      ['invites', 'ticket-outline'],
      ['ads', 'megaphone-outline'],
      ['programmes', 'sparkles-outline'],
      ['members', 'people-outline'],
      ['words', 'funnel-outline'],
      ['points', 'trophy-outline'],
      ['log', 'document-text-outline'],
    ],
  },
] as const;

const PATHS: Partial<Record<string, string>> = {
  reportedAds: 'ads?show=reported',
  adRequests: 'ad-requests',
};
const hrefOf = (page: string) => `/admin/${PATHS[page] ?? page}`;

export function AdminMenuScreen() {
  const { t } = useTranslation('me', { keyPrefix: 'admin' });
  const waiting: Record<string, number | undefined> = useApiQuery('getQueueCounts').data ?? {};
  return (
    <Screen title={t('title')} scroll>
      {MENU.map(({ title, rows }) => (
        <Section key={title} quiet title={t(title)}>
          <RowGroup>
            {rows.map(([page, icon]) => (
              <MenuRow
                key={page}
                icon={icon}
                label={t(page)}
                trailing={<CountBadge count={waiting[page] ?? 0} />}
                href={hrefOf(page)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
