import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { CountBadge, MenuRow, RowGroup, Screen, Section } from '@/shared/ui';

/** Each row bears the title of the screen that it opens. */
const MENU = [
  {
    title: 'queues',
    rows: [
      ['applications', 'person-add-outline', 'joining:applications.title'],
      ['disputes', 'alert-circle-outline', 'escrow:disputes.title'],
      ['reports', 'flag-outline', 'admin:reports.title'],
      ['reportedAds', 'eye-off-outline', 'me:admin.reportedAds'],
      ['adRequests', 'megaphone-outline', 'adShops:requests.title'],
      ['deletions', 'trash-outline', 'admin:deletions.title'],
    ],
  },
  {
    title: 'manage',
    rows: [
      ['community', 'settings-outline', 'joining:settings.title'],
      ['invites', 'ticket-outline', 'joining:invites.title'],
      ['ads', 'megaphone-outline', 'adAdmin:title'],
      ['programmes', 'sparkles-outline', 'creators:programmes'],
      ['members', 'people-outline', 'admin:members.title'],
      ['words', 'funnel-outline', 'moderation:filter.title'],
      ['points', 'trophy-outline', 'community:values.title'],
      ['log', 'document-text-outline', 'admin:log.title'],
    ],
  },
] as const;

const PATHS: Partial<Record<string, string>> = {
  reportedAds: 'ads?show=reported',
  adRequests: 'ad-requests',
};
const hrefOf = (page: string) => `/admin/${PATHS[page] ?? page}`;

export function AdminMenuScreen() {
  const { t } = useTranslation([
    'me',
    'joining',
    'escrow',
    'admin',
    'moderation',
    'adShops',
    'adAdmin',
    'creators',
    'community',
  ]);
  const waiting: Record<string, number | undefined> = useApiQuery('getQueueCounts').data ?? {};
  return (
    <Screen title={t('admin.title')} scroll>
      {MENU.map(({ title, rows }) => (
        <Section key={title} quiet title={t(`admin.${title}`)}>
          <RowGroup>
            {rows.map(([page, icon, label]) => (
              <MenuRow
                key={page}
                icon={icon}
                label={t(label)}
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
