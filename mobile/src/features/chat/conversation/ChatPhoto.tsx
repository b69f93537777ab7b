import type { Photo } from '@marketplace/contract';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/shared/tokens';
import { enlargePhoto, Notice, Picture, Tappable } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import type { Outgoing } from '@/store/outbox';

export const PHOTO_WIDTH = 220;
const [TALLEST, WIDEST] = [0.75, 2];

const [FIRST_RETRY_MS, LONGEST_RETRY_MS] = [2_000, 60_000];

const shapeOf = ({ width, height }: Pick<Photo, 'width' | 'height'>) => ({
  aspectRatio: Math.min(Math.max(width / height, TALLEST), WIDEST),
});

export function ChatPhoto({ photo }: { photo: Photo }) {
  const { t } = useTranslation(['chat', 'common']);
  const [failed, setFailed] = useState(false);

  const online = useOnline();
  const retryMs = useRef(FIRST_RETRY_MS);

  useEffect(() => {
    if (!online) retryMs.current = FIRST_RETRY_MS;
    if (!failed || !online) return;
    const timer = setTimeout(() => setFailed(false), retryMs.current);
    retryMs.current = Math.min(retryMs.current * 2, LONGEST_RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed, online]);

  if (failed) {
    const retry = { label: t('common:retry'), onPress: () => setFailed(false) };
    return (
      <Notice
        tone="neutral"
        icon="image-outline"
        message={t('photoFailed')}
        action={retry}
        style={styles.box}
      />
    );
  }
  return (
    <Tappable aria-label={t('viewPhoto')} onPress={() => enlargePhoto(photo, t('photo'))}>
      <Picture
        restricted
        uri={photo.thumbUrl}
        placeholder={photo.placeholder}
        label={t('photo')}
        onError={() => setFailed(true)}
        style={[styles.rounded, styles.box, shapeOf(photo)]}
      />
    </Tappable>
  );
}

/** The device's own copy where it can show one, and otherwise the blur. */
export function UnsentPhoto({ file, photo }: Pick<Outgoing, 'file' | 'photo'>) {
  const shape = file?.decoded ?? photo ?? { width: 1, height: 1 };
  return (
    <Image
      source={file?.decoded && { uri: file.uri }}
      placeholder={photo && { thumbhash: photo.placeholder }}
      placeholderContentFit="cover"
      accessibilityLabel=""
      style={[styles.rounded, styles.box, styles.blank, shapeOf(shape)]}
    />
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.lg },
  box: { width: PHOTO_WIDTH },
  blank: { backgroundColor: colors.inset },
});
