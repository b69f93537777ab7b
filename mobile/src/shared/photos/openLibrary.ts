import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from './localPhoto';

/** The system's picker hands over the chosen photos alone, so the library's permission is never asked for. */
export async function openLibrary(limit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}
