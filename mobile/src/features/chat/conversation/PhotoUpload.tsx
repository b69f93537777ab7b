import type { Photo } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUpload } from '@/services/api';
import type { LocalPhoto } from '@/shared/photos';
import { radii, sizes } from '@/shared/tokens';
import { IconButton, Notice, Picture, ProgressBar, Row } from '@/shared/ui';

interface PhotoUploadProps {
  file: LocalPhoto;
  onUploaded: (photo: Photo) => void;
  onCancel: () => void;
}

export function PhotoUpload({ file, onUploaded, onCancel }: PhotoUploadProps) {
  const { t } = useTranslation();
  const { progress, error, retry } = usePhotoUpload(file, onUploaded);

  if (error) {
    const action = error.refused ? undefined : { label: t('retry'), onPress: retry };
    return <Notice tone="danger" message={error.message} action={action} onDismiss={onCancel} />;
  }
  return (
    <Row gap="md">
      <Picture uri={file.uri} style={styles.preview} />
      <View style={styles.grow}>
        <ProgressBar value={progress} label={t('photo.uploading')} />
      </View>
      <IconButton icon="close" variant="muted" label={t('cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { width: sizes.touch, height: sizes.touch, borderRadius: radii.sm },
  grow: { flex: 1 },
});
