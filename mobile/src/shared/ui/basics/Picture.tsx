import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { serverUrl } from '@/services/serverUrl';
import { colors } from '../../tokens';

interface PictureProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A path on our server, or a whole address such as a file on the device. */
  uri: string;
  /** A ThumbHash, shown while the picture loads. */
  placeholder?: string | null;
  /** Leave out where the text beside the picture already says it. */
  label?: string;
  headers?: Record<string, string>;
}

export function Picture({ uri, placeholder, label = '', headers, style, ...props }: PictureProps) {
  return (
    <Image
      source={{ uri: serverUrl(uri), headers }}
      placeholder={placeholder ? { thumbhash: placeholder } : undefined}
      placeholderContentFit={props.contentFit ?? 'cover'}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={uri}
      {...props}
      style={[styles.picture, style]}
    />
  );
}

const styles = StyleSheet.create({ picture: { backgroundColor: colors.inset } });
