import { saveBlob } from '@/shared/saveBlob';

export async function saveArchive(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const answer = await fetch(url, { headers });
  if (!answer.ok) throw new Error(`The archive was refused with ${answer.status}`);
  saveBlob(fileName, await answer.blob());
}
