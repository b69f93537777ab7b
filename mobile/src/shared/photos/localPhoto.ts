import { PHOTO_SIDE } from '@marketplace/contract';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { CropRegion } from './cropGeometry';

/** A picture on the device, ready to upload. */
export interface LocalPhoto {
  uri: string;
  /** Absent when the device cannot decode the file, as with HEIC in most browsers. Only the server can show it. */
  decoded?: { width: number; height: number; format: SaveFormat };
}
export type DecodedPhoto = Required<LocalPhoto>;

export type PickedFile = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'mimeType'>;

const JPEG_QUALITY = 0.85;
/** What cameras write. Any other file may have a transparent ground, which a JPEG would turn black. */
const CAMERA_TYPES = /^image\/(jpe?g|hei[cf]|.*dng)$/;

async function save(edits: ImageManipulatorContext, format: SaveFormat): Promise<DecodedPhoto> {
  const image = await edits.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  edits.release();
  return { uri, decoded: { width, height, format } };
}

function limitSide(edits: ImageManipulatorContext, size: { width: number; height: number }, side: number) {
  if (Math.max(size.width, size.height) <= side) return edits;
  return edits.resize(size.width > size.height ? { width: side } : { height: side });
}

/** Makes a picked file as small as the server would keep it. One that cannot be decoded is left to the server. */
export async function downscale(asset: PickedFile): Promise<LocalPhoto> {
  const format = CAMERA_TYPES.test(asset.mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.PNG;
  try {
    return await save(limitSide(ImageManipulator.manipulate(asset.uri), asset, PHOTO_SIDE), format);
  } catch {
    return { uri: asset.uri };
  }
}

export const cut = (photo: DecodedPhoto, region: CropRegion, maxSide = PHOTO_SIDE) =>
  save(limitSide(ImageManipulator.manipulate(photo.uri).crop(region), region, maxSide), photo.decoded.format);

export const scale = ({ uri, decoded }: DecodedPhoto, factor: number) =>
  save(ImageManipulator.manipulate(uri).resize({ width: Math.ceil(decoded.width * factor) }), decoded.format);
