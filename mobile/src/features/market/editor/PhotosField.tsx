import { LISTING_LIMITS } from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Uploads } from '@/services/api';
import { randomId } from '@/shared/randomId';
import { choosePhotos, type LocalPhoto } from '@/shared/photos';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Counter, FieldFrame, Icon, Tappable, Text } from '@/shared/ui';
import type { DraftPhoto, ListingForm } from './listingForm';
import { PhotoTile } from './PhotoTile';

const { photos: max } = LISTING_LIMITS;

export function PhotosField({ form, uploads }: { form: ListingForm; uploads: Uploads }) {
  const { t } = useTranslation('market');
  const { field, fieldState } = useController({ control: form.control, name: 'photoIds' });
  const used = field.value.length;

  // Uploads end in any order, so each change starts from the form's latest value.
  const change = (next: (photos: DraftPhoto[]) => DraftPhoto[]) =>
    field.onChange(next(form.getValues('photoIds')));
  const add = (picked: LocalPhoto[]) =>
    change((photos) => [...photos, ...picked.map(({ uri }) => ({ key: randomId(), uri }))].slice(0, max));

  return (
    <FieldFrame
      label={t('fields.photos')}
      hint={used > 1 ? t('photos.hint') : undefined}
      error={fieldState.error?.message}
      aside={<Counter used={used} max={max} label={t('photos.count', { used, max })} />}
    >
      <View style={styles.grid}>
        {field.value.map((photo, index) => {
          const { key } = photo;
          const others = (photos: DraftPhoto[]) => photos.filter((other) => other.key !== key);
          return (
            <View key={key} style={styles.cell}>
              <PhotoTile
                photo={photo}
                number={index + 1}
                uploads={uploads}
                onUploaded={({ id, thumbUrl: uri }) =>
                  change((photos) => photos.map((other) => (other.key === key ? { key, id, uri } : other)))
                }
                onMakeCover={() => change((photos) => [photo, ...others(photos)])}
                onRemove={() => change(others)}
              />
            </View>
          );
        })}
        {used < max && (
          <View style={styles.cell}>
            <Tappable
              onPress={() => choosePhotos({ title: t('photos.add'), limit: max - used, onPicked: add })}
              style={styles.add}
            >
              <Icon name="camera-outline" size="lg" tone="accent" />
              <Text variant="captionStrong" tone="accent" align="center">
                {t('photos.add')}
              </Text>
            </Tappable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 128, aspectRatio: 1, padding: space.xs },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
});
