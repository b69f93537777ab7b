import type { Photo } from '@marketplace/contract';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii } from '../../tokens';
import { Picture } from '../basics/Picture';
import { present } from './present';
import { Sheet } from './Sheet';

const SHARE_OF_WINDOW = 0.7;

function Viewer({ photo, label, onClose }: { photo: Photo; label: string; onClose: () => void }) {
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    <Sheet title={label} scroll={false} onClose={onClose}>
      <Picture
        restricted
        uri={photo.url}
        placeholder={photo.placeholder}
        contentFit="contain"
        label={label}
        style={[styles.photo, { aspectRatio: photo.width / photo.height, maxHeight }]}
      />
    </Sheet>
  );
}

/** Shows the whole of a picture that needs the session. */
export const enlargePhoto = (photo: Photo, label: string) =>
  void present<void>((close) => <Viewer photo={photo} label={label} onClose={close} />);

const styles = StyleSheet.create({ photo: { alignSelf: 'center', width: '100%', borderRadius: radii.lg } });
