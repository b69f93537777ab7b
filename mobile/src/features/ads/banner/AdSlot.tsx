import { isolate } from '@marketplace/contract';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { radii, sizes, space } from '@/shared/tokens';
import { Icon, showToast, Tappable } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useViewRule } from '../counting/useViewRule';
import type { AdFeed } from '../feed/AdFeed';
import type { ReadyAd } from '../feed/board';
import { AdBanner, useCaptionHeight } from './AdBanner';
import { showAdMenu, undoHide } from './adMenu';
import { AdNotice } from './AdNotice';
import { openInBrowser } from './browser';
import { inkOn } from './ink';

export const SLOT_PADDING = space.md / 2;
const DOUBLE_TAP_MS = 1000;

interface AdSlotProps {
  feed: AdFeed;
  slot: number;
}

function LiveBanner({ feed, slot, ad }: AdSlotProps & { ad: ReadyAd }) {
  const { t } = useTranslation('ads');
  const [loaded, setLoaded] = useState(false);
  const openedAt = useRef(0);
  const height = useCaptionHeight();
  useViewRule(feed, slot, ad.token, loaded);

  function open() {
    if (Math.abs(Date.now() - openedAt.current) < DOUBLE_TAP_MS) return;
    openedAt.current = Date.now();
    feed.count(ad.token, 'click');
    if (ad.link.startsWith('/')) router.push(ad.link);
    else openInBrowser(ad.link).catch(() => showToast(t('linkFailed'), { tone: 'danger' }));
  }

  const spoken = { advertiser: isolate(ad.advertiser), text: isolate(ad.text), altText: isolate(ad.altText) };
  return (
    <View>
      <Tappable role="link" aria-label={t('spoken', spoken)} onPress={open} style={styles.link}>
        <AdBanner ad={ad} onLoad={() => setLoaded(true)} onError={() => feed.withdraw(ad.token)} />
      </Tappable>
      <Tappable
        aria-label={t('options')}
        onPress={() => showAdMenu(feed, ad)}
        style={[styles.menu, { height }]}
      >
        <Icon name="ellipsis-vertical" color={inkOn(ad.colour)} />
      </Tappable>
    </View>
  );
}

/** One slot of the list: a banner, a notice of the same height, or nothing at all. */
export function AdSlot({ feed, slot }: AdSlotProps) {
  const placement = useStore(feed.board, ({ placements }) => placements.get(slot));
  const dismissal = useStore(feed.dismissals, (all) => placement && all[placement.ad.id]);
  if (!useOnline() || !placement) return null;

  const { ad, state } = placement;
  const notice = dismissal ?? (state === 'gone' && state);
  return (
    // The key keeps a recycled row from passing one ad's state to the next.
    <View key={ad.token} style={styles.slot}>
      {notice ? (
        <AdNotice kind={notice} onUndo={notice === 'hidden' ? () => undoHide(feed, ad) : undefined} />
      ) : (
        <LiveBanner feed={feed} slot={slot} ad={ad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { padding: SLOT_PADDING },
  link: { borderRadius: radii.xl },
  menu: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
