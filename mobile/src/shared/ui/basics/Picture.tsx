import { API_PREFIX } from '@marketplace/contract';
import { Image, type ImageProps } from 'expo-image';
import { createContext, use, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../serverUrl';
import { colors, radii, sizes } from '../../tokens';
import { whileLoading } from './placeholder';

interface PictureProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A path on our server, or a whole address such as a file on the device. */
  uri: string;
  /** A ThumbHash, shown while the picture loads. */
  placeholder?: string | null;
  /** Leave out where the text beside the picture already says it. */
  label?: string;
  /** Known not to be public, which saves asking without the session first. */
  restricted?: boolean;
}

/** The session's token, for pictures that only some may see. */
export const PictureSession = createContext<string | null>(null);

/** A picture of our server that fails as a public one is asked for again with the session. */
export function Picture({
  uri,
  placeholder,
  label = '',
  restricted,
  onError,
  style,
  ...props
}: PictureProps) {
  const loading = placeholder ? whileLoading(placeholder) : {};
  const session = use(PictureSession);
  const token = uri.startsWith(`${API_PREFIX}/`) ? session : null;
  const [refusedUri, setRefusedUri] = useState<string>();
  const bearer = restricted || refusedUri === uri ? token : null;
  // On the web, each new source with headers is fetched again.
  const source = useMemo(
    () => ({ uri: serverUrl(uri), ...(bearer && { headers: { authorization: `Bearer ${bearer}` } }) }),
    [uri, bearer],
  );
  return (
    <Image
      // On the web, a picture that has failed stays hidden.
      key={bearer ? 'restricted' : 'public'}
      source={source}
      // The disk cache is shared by every account on the phone.
      cachePolicy={bearer ? 'memory' : undefined}
      onError={token && !bearer ? () => setRefusedUri(uri) : onError}
      placeholder={loading.placeholder}
      placeholderContentFit={props.contentFit ?? 'cover'}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={uri}
      // A browser has six connections, and on a slow network calls would queue behind every picture.
      priority="low"
      {...props}
      style={[styles.picture, loading.style, style]}
    />
  );
}

/** The size of a picture beside words, or in a strip. */
export const thumbnail = { width: sizes.avatar.lg, height: sizes.avatar.lg, borderRadius: radii.md };

const styles = StyleSheet.create({ picture: { backgroundColor: colors.inset } });
