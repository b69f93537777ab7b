import { StyleSheet, View } from 'react-native';
import type { Uploads } from '@/services/api';
import { randomId } from '@/shared/randomId';
import { choosePhotos, type LocalPhoto } from '@/shared/photos';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Icon, Tappable, Text } from '@/shared/ui';
import { type DraftPhoto, PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: DraftPhoto[];
  max: number;
  addLabel: string;
  /** Uploads end in any order, so each change must start from the latest list. */
  change: (next: (photos: DraftPhoto[]) => DraftPhoto[]) => void;
  uploads?: Uploads;
  /** The first picture is the cover, and a tap on another makes it the first. */
  hasCover?: boolean;
  disabled?: boolean;
}

/** Pictures that upload as soon as they are chosen, and the tile that adds more. */
export function PhotoGrid({
  photos: shown,
  max,
  addLabel,
  change,
  uploads,
  hasCover,
  disabled,
}: PhotoGridProps) {
  const used = shown.length;
  const add = (picked: LocalPhoto[]) =>
    change((photos) => [...photos, ...picked.map(({ uri }) => ({ key: randomId(), uri }))].slice(0, max));

  return (
    <View style={styles.grid}>
      {shown.map((photo, index) => {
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
              onMakeCover={hasCover ? () => change((photos) => [photo, ...others(photos)]) : undefined}
              onRemove={() => change(others)}
            />
          </View>
        );
      })}
      {used < max && !disabled && (
        <View style={styles.cell}>
          <Tappable
            onPress={() => choosePhotos({ title: addLabel, limit: max - used, onPicked: add })}
            style={styles.add}
          >
            <Icon name="camera-outline" size="lg" tone="accent" />
            <Text variant="captionStrong" tone="accent" align="center">
              {addLabel}
            </Text>
          </Tappable>
        </View>
      )}
    </View>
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
