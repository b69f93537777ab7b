import type { Me } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/shared/tokens';
import { Avatar, Card, Column, flex, Hint, Icon, Notice, ProgressBar, Text } from '@/shared/ui';
import type { ProfilePhoto } from './useProfilePhoto';

const TOO_MANY_REQUESTS = 429;

/** Under the preview: an upload's progress or failure, or else the offer of the Google picture. */
export function PhotoStatus({ me, photo }: { me: Me; photo: ProfilePhoto }) {
  const { t } = useTranslation(['profile', 'common']);

  if (photo.progress !== undefined) {
    return (
      <Column gap="xs">
        <Hint>{t('common:photo.uploading')}</Hint>
        <ProgressBar value={photo.progress} label={t('common:photo.uploading')} />
      </Column>
    );
  }

  if (photo.error) {
    const hopeless = photo.error.refused && photo.error.status !== TOO_MANY_REQUESTS;
    return (
      <Notice
        tone="danger"
        title={t('photo.failed')}
        message={photo.error.message}
        action={
          hopeless
            ? { label: t('photo.chooseAnother'), onPress: photo.choose }
            : { label: t('common:retry'), onPress: photo.retry }
        }
        onDismiss={photo.dropUnsent}
      />
    );
  }

  if (photo.url || !me.suggestedPhotoUrl) return null;
  return (
    <Card onPress={() => !photo.copyingFromGoogle && photo.copyFromGoogle()} row style={styles.offer}>
      <Avatar member={{ id: me.id, displayName: '', photoUrl: me.suggestedPhotoUrl }} size="xs" />
      <Text variant="bodyStrong" tone="accent" style={flex.fill}>
        {t('photo.google')}
      </Text>
      {photo.copyingFromGoogle ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
      ) : (
        <Icon name="add-circle" tone="accent" size="lg" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { paddingVertical: space.sm },
});
