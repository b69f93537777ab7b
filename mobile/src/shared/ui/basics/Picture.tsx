import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../serverUrl';
import { colors } from '../../tokens';
import { whileLoading } from './placeholder';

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
  const loading = placeholder ? whileLoading(placeholder) : {};
  return (
    <Image
      source={{ uri: serverUrl(uri), headers }}
      placeholder={loading.placeholder}
      placeholderContentFit={props.contentFit ?? 'cover'}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={uri}
      {...props}
      style={[styles.picture, loading.style, style]}
    />
  );
}

const styles = StyleSheet.create({ picture: { backgroundColor: colors.inset } });
