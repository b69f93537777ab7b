import type { Photo } from '@marketplace/contract';
import { Image } from 'expo-image';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImageStyle, StyleSheet, useWindowDimensions } from 'react-native';
import { radii } from '@/shared/tokens';
import { Notice, Picture, present, Sheet, Tappable } from '@/shared/ui';

const WIDTH = 220;
const [TALLEST, WIDEST] = [0.75, 2];
const VIEWER_SHARE = 0.7;

const shapeOf = ({ width, height }: Photo) => ({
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
    : { width: WIDTH, ...shapeOf(photo) };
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

/** Only the blur: the picture gets its private address when the server has the message. */
export const UnsentPhoto = ({ photo }: { photo: Photo }) => (
  <Image
    placeholder={{ thumbhash: photo.placeholder }}
    placeholderContentFit="cover"
    accessibilityLabel=""
    style={[styles.rounded, styles.box, shapeOf(photo)]}
  />
);

const styles = StyleSheet.create({ rounded: { borderRadius: radii.lg }, box: { width: WIDTH } });
