import type { Photo } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, sizes } from '@/shared/tokens';
import { Picture, present, Row, Sheet, Tappable } from '@/shared/ui';

const VIEWER_SHARE = 0.7;

function Viewer({ photo, label, onClose }: { photo: Photo; label: string; onClose: () => void }) {
  const maxHeight = useWindowDimensions().height * VIEWER_SHARE;
  return (
    <Sheet title={label} scroll={false} onClose={onClose}>
      <Picture
        restricted
        uri={photo.url}
        placeholder={photo.placeholder}
        contentFit="contain"
        label={label}
        style={[styles.full, { aspectRatio: photo.width / photo.height, maxHeight }]}
      />
    </Sheet>
  );
}

/** Pictures that need the session. A tap enlarges one. */
export function PhotoStrip({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation('moderation');
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => {
        const label = t('copy.photo', { number: index + 1 });
        const enlarge = () =>
          void present<void>((close) => <Viewer photo={photo} label={label} onClose={close} />);
        return (
          <Tappable key={photo.id} aria-label={label} onPress={enlarge}>
            <Picture restricted uri={photo.thumbUrl} placeholder={photo.placeholder} style={styles.thumb} />
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumb: { width: sizes.avatar.lg, height: sizes.avatar.lg, borderRadius: radii.md },
  full: { alignSelf: 'center', width: '100%', borderRadius: radii.lg },
});
