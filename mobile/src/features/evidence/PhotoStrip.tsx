import type { Photo } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { enlargePhoto, Picture, Row, Tappable, thumbnail } from '@/shared/ui';

/** Pictures that need the session. A tap enlarges one. */
export function PhotoStrip({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation('moderation');
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => {
        const label = t('copy.photo', { number: index + 1 });

        return (
          <Tappable key={photo.id} aria-label={label} onPress={() => enlargePhoto(photo, label)}>
            <Picture restricted uri={photo.thumbUrl} placeholder={photo.placeholder} style={thumbnail} />
          </Tappable>
        );
      })}
    </Row>
  );
}
