import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Downloads straight to a file, since an archive of photos may not fit in memory, and hands it to the share sheet. */
export async function saveArchive(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
