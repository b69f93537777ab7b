import { isolate } from '@marketplace/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Icon, showToast, Tappable } from '@/shared/ui';
import { useConnection } from '@/store/connection';
import { useViewRule } from '../counting/useViewRule';
import type { AdFeed } from '../feed/AdFeed';
import type { ReadyAd } from '../feed/board';
import { AdBanner } from './AdBanner';
import { showAdMenu, undoHide } from './adMenu';
import { AdNotice } from './AdNotice';
import { openInBrowser } from './browser';

export const SLOT_PADDING = space.md / 2;
const DOUBLE_TAP_MS = 1000;

interface AdSlotProps {
  feed: AdFeed;
  slot: number;
  wide?: boolean;
}

/** Changes when the network returns to a picture that has not loaded, which then gets another try. */
function usePictureAttempt(loaded: boolean): number {
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (!loaded) return useConnection.subscribe(({ online }) => online && setAttempt((last) => last + 1));
  }, [loaded]);
  return attempt;
}

function LiveBanner({ feed, slot, wide, ad }: AdSlotProps & { ad: ReadyAd }) {
  const { t } = useTranslation('ads');
  const [loaded, setLoaded] = useState(false);
  const openedAt = useRef(0);
  const attempt = usePictureAttempt(loaded);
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
        <AdBanner key={attempt} ad={ad} wide={wide} hasMenu onLoad={() => setLoaded(true)} />
      </Tappable>
      <Tappable aria-label={t('options')} onPress={() => showAdMenu(feed, ad)} style={styles.menu}>
        <View style={styles.disc}>
          <Icon name="ellipsis-horizontal" size="sm" tone="onFill" />
        </View>
      </Tappable>
    </View>
  );
}

/** One slot of the list: a banner, a notice of the same height, or nothing at all. */
export function AdSlot({ feed, slot, wide }: AdSlotProps) {
  const placement = useStore(feed.board, ({ placements }) => placements.get(slot));
  const dismissal = useStore(feed.dismissals, (all) => placement && all[placement.ad.id]);
  if (!placement) return null;

  const { ad, gone } = placement;
  const notice = dismissal ?? (gone && 'gone');
  return (
    // The key keeps a recycled row from passing one ad's state to the next.
    <View key={ad.token} style={styles.slot}>
      {notice ? (
        <AdNotice
          kind={notice}
          wide={wide}
          onUndo={notice === 'hidden' ? () => undoHide(feed, ad) : undefined}
        />
      ) : (
        <LiveBanner feed={feed} slot={slot} wide={wide} ad={ad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { padding: SLOT_PADDING },
  link: { borderRadius: radii.xl },
  // On the left, since the list's floating button passes over the right side of every banner.
  menu: { position: 'absolute', top: 0, left: 0, width: sizes.touch, height: sizes.touch, padding: space.sm },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
