import type { Photo } from '@marketplace/contract';
import { Image } from 'expo-image';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImageStyle, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii } from '@/shared/tokens';
import { Notice, Picture, present, Sheet, Tappable } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import type { Outgoing } from '@/store/outbox';

export const PHOTO_WIDTH = 220;
const [TALLEST, WIDEST] = [0.75, 2];
const VIEWER_SHARE = 0.7;
const [FIRST_RETRY_MS, LONGEST_RETRY_MS] = [2_000, 60_000];

const shapeOf = ({ width, height }: Pick<Photo, 'width' | 'height'>) => ({
  aspectRatio: Math.min(Math.max(width / height, TALLEST), WIDEST),
});

interface PrivatePictureProps {
  photo: Photo;
  full?: boolean;
  onError?: () => void;
}

/** Memoised, since on the web each render of a picture with headers fetches it again. */
const PrivatePicture = memo(function PrivatePicture({ photo, full, onError }: PrivatePictureProps) {
  const { t } = useTranslation('chat');
  const window = useWindowDimensions();
  const size: ImageStyle = full
    ? {
        alignSelf: 'center',
        width: '100%',
        aspectRatio: photo.width / photo.height,
        maxHeight: window.height * VIEWER_SHARE,
      }
    : { width: PHOTO_WIDTH, ...shapeOf(photo) };
  return (
    <Picture
      uri={full ? photo.url : photo.thumbUrl}
      restricted
      placeholder={photo.placeholder}
      contentFit={full ? 'contain' : 'cover'}
      label={t('photo')}
      onError={onError}
      style={[styles.rounded, size]}
    />
  );
});

export function ChatPhoto({ photo }: { photo: Photo }) {
  const { t } = useTranslation(['chat', 'common']);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const online = useOnline();
  const retryMs = useRef(FIRST_RETRY_MS);

  useEffect(() => {
    if (!online) retryMs.current = FIRST_RETRY_MS;
    if (!failed || !online) return;
    const timer = setTimeout(() => setFailed(false), retryMs.current);
    retryMs.current = Math.min(retryMs.current * 2, LONGEST_RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed, online]);

  const enlarge = () =>
    void present<void>((close) => (
      <Sheet title={t('photo')} scroll={false} onClose={close}>
        <PrivatePicture photo={photo} full />
      </Sheet>
    ));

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
    <Tappable aria-label={t('viewPhoto')} onPress={enlarge}>
      <PrivatePicture photo={photo} onError={fail} />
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
