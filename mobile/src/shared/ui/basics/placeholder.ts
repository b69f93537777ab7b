import type { ImageProps } from 'expo-image';

/** What a picture shows while it loads: the blur that its ThumbHash holds. */
export const whileLoading = (thumbhash: string): Pick<ImageProps, 'placeholder' | 'style'> => ({
  placeholder: { thumbhash },
});
