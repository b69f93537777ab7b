import { AD_REPORT_REASONS, isolate, type ServedAd } from '@marketplace/contract';
import { call, toApiError, toastError } from '@/services/api';
import { i18n } from '@/shared/translations';
import { announce, present, showMenu } from '@/shared/ui';
import type { AdFeed, Dismissal } from '../feed/AdFeed';
import { WhySheet } from './WhySheet';

const t = i18n.getFixedT(null, 'ads');

let lastSave: Promise<unknown> = Promise.resolve();

/** Shows the change at once and takes it back if the server does. Saves go in order, so an undo never overtakes. */
function dismiss(feed: AdFeed, adId: string, how: Dismissal | undefined, save: () => Promise<unknown>) {
  const before = feed.dismissals.getState()[adId];
  feed.dismiss(adId, how);
  if (how) announce(t(`notice.${how}.title`));
  lastSave = lastSave.then(save).then(
    () => feed.chooseAgain(),
    (error: unknown) => {
      feed.dismiss(adId, before);
      toastError(toApiError(error));
    },
  );
}

export const undoHide = (feed: AdFeed, { id }: ServedAd) =>
  dismiss(feed, id, undefined, () => call('unhideAd', { params: { id } }));

function askWhatIsWrong(feed: AdFeed, { id }: ServedAd) {
  showMenu({
    title: t('report.title'),
    actions: AD_REPORT_REASONS.map((reason) => ({
      label: t(`report.${reason}`),
      onPress: () =>
        dismiss(feed, id, 'reported', () => call('reportAd', { params: { id }, body: { reason } })),
    })),
  });
}

export function showAdMenu(feed: AdFeed, ad: ServedAd): void {
  showMenu({
    title: t('from', { advertiser: isolate(ad.advertiser) }),
    actions: [
      {
        icon: 'information-circle-outline',
        label: t('why.title'),
        onPress: () => void present<void>((close) => <WhySheet ad={ad} onClose={close} />),
      },
      { icon: 'megaphone-outline', label: t('advertise'), href: '/advertise/new' },
      {
        icon: 'eye-off-outline',
        label: t('hide'),
        onPress: () => dismiss(feed, ad.id, 'hidden', () => call('hideAd', { params: { id: ad.id } })),
      },
      {
        icon: 'flag-outline',
        label: t('report.action'),
        destructive: true,
        onPress: () => askWhatIsWrong(feed, ad),
      },
    ],
  });
}
