import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError, type Config } from '../config';
import { photoFolder } from './files';

/** A file in the photo folder that has no name, so that closing it or a crash leaves nothing behind. */
export async function openScratchFile(config: Config): Promise<FileHandle> {
  const path = join(photoFolder(config.DATA_DIR), `.${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path, { force: true });
  return file;
}

/** Fails while the folder is missing, read-only or full. */
export async function checkPhotoFolder(config: Config): Promise<void> {
  const file = await openScratchFile(config);
  await file.write('.').finally(() => file.close());
}

/** Made only at start, so that a disk which goes away later is noticed and not replaced by an empty folder. */
export async function preparePhotoFolder(config: Config): Promise<void> {
  try {
    await mkdir(photoFolder(config.DATA_DIR), { recursive: true });
    await checkPhotoFolder(config);
  } catch (error) {
    throw new SetupError(`Photos cannot be stored in ${photoFolder(config.DATA_DIR)}. ${String(error)}`);
  }
}
