import type { Photo } from '@marketplace/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUpload, type Uploads } from '@/services/api';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Badge, Icon, Picture, ProgressBar, showToast, Tappable } from '@/shared/ui';

/** A file on the device until it has an `id`, and from then on a thumbnail on the server. */
export interface DraftPhoto {
  key: string;
  uri: string;
  id?: string;
}

interface PhotoTileProps {
  photo: DraftPhoto;
  /** From 1. */
  number: number;
  uploads?: Uploads;
  onUploaded: (photo: Photo) => void;
  /** Given where the first picture is a cover. */
  onMakeCover?: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, number, uploads, onUploaded, onMakeCover, onRemove }: PhotoTileProps) {
  const { t } = useTranslation(['market', 'common']);
  const { busy, progress, error, retry } = usePhotoUpload(photo.id ? null : photo, onUploaded, uploads);
  useEffect(() => error && showToast(error.message, { tone: 'danger' }), [error]);
  const picture = <Picture uri={photo.uri} recyclingKey={photo.key} style={StyleSheet.absoluteFill} />;

  return (
    <View style={styles.tile}>
      {error || (onMakeCover && number > 1) ? (
        <Tappable
          aria-label={t(error ? 'photos.retry' : 'photos.makeCover', { number })}
          onPress={error ? retry : onMakeCover}
          style={StyleSheet.absoluteFill}
        >
          {picture}
          {error && (
            <View style={[StyleSheet.absoluteFill, styles.failed]}>
              <Badge tone="danger" label={t('common:retry')} />
            </View>
          )}
        </Tappable>
      ) : (
        picture
      )}
      <View style={styles.foot}>
        {busy && <ProgressBar value={progress} label={t('common:photo.uploading')} />}
        {onMakeCover && photo.id && number === 1 && <Badge label={t('photos.cover')} />}
      </View>
      <Tappable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size="sm" tone="onFill" />
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.lg, overflow: 'hidden' },
  failed: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
    backgroundColor: colors.scrim,
  },
  foot: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm, pointerEvents: 'none' },
  remove: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touch,
    height: sizes.touch,
    padding: space.xs,
  },
  cross: { padding: space.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
