import type { Photo } from '@marketplace/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { IconButton, Picture } from '@/shared/ui';
import { Pager, type PagerHandle } from './Pager';

const DOT = 6;
const BLUR = 24;
const MAX_HEIGHT = 420;
/** Of the window's height, so that a small phone shows the title and the price too. */
const MAX_SHARE = 0.47;

type Shown = Pick<Photo, 'url' | 'thumbUrl'>;

/** The small copy, which a card has often loaded already, stands in until the photo arrives. */
function WholePhoto({ url, thumbUrl, label }: Shown & { label: string }) {
  const layer = [StyleSheet.absoluteFill, styles.photo];
  return (
    <>
      <Picture uri={thumbUrl} blurRadius={BLUR} style={styles.backdrop} />
      <Picture uri={thumbUrl} contentFit="contain" style={layer} />
      <Picture uri={url} contentFit="contain" label={label} style={layer} />
    </>
  );
}

/** Shows each photo whole, over its own blur where the shapes differ. */
export function PhotoPager({ photos }: { photos: Shown[] }) {
  const { t } = useTranslation('market');
  const pager = useRef<PagerHandle>(null);
  const [page, setPage] = useState(0);
  const total = photos.length;
  const maxHeight = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_SHARE);

  const arrow = (step: 1 | -1) => (
    <IconButton
      icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
      variant="overlay"
      repeatable
      label={t(step > 0 ? 'detail.next' : 'detail.previous')}
      onPress={() => pager.current?.setPage((page + step + total) % total)}
      style={[styles.arrow, step > 0 ? styles.next : styles.previous]}
    />
  );

  return (
    <View style={[styles.frame, { maxHeight }]}>
      <Pager ref={pager} label={t('fields.photos')} onPage={setPage}>
        {photos.map((photo, index) => (
          <View key={photo.thumbUrl} collapsable={false} style={styles.page}>
            <WholePhoto {...photo} label={t('detail.photo', { number: index + 1, total })} />
          </View>
        ))}
      </Pager>
      {total > 1 && (
        <>
          {arrow(-1)}
          {arrow(1)}
          <View aria-hidden style={styles.dots}>
            {photos.map(({ thumbUrl }, index) => (
              <View key={thumbUrl} style={[styles.dot, index === page && styles.current]} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Square whatever the photos, so that nothing moves when they arrive.
  frame: { width: '100%', aspectRatio: 1, justifyContent: 'flex-end', backgroundColor: colors.inset },
  page: { width: '100%', height: '100%', overflow: 'hidden' },
  // Larger than the page, since a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -2 * BLUR },
  photo: { backgroundColor: colors.transparent },
  arrow: { position: 'absolute', top: '50%', marginTop: -sizes.touch / 2 },
  previous: { left: space.sm },
  next: { right: space.sm },
  dots: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    marginBottom: space.md,
    padding: DOT,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  dot: { width: DOT, height: DOT, borderRadius: radii.pill, backgroundColor: colors.shimmer },
  current: { width: space.lg, backgroundColor: colors.onFill },
});
