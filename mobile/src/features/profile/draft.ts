import type { Photo } from '@marketplace/contract';
import type { LocalPhoto } from '@/shared/photos';
import { createAccountStore } from '@/store/accountStore';
import type { ProfileValues } from './profileForm';

/** What has been typed and not saved. */
export const useTextDraft = createAccountStore<{ edits: Partial<ProfileValues> }>('profileDraft', () => ({
  edits: {},
}));

/** A new photo on its way, step by step, so that it resumes wherever the app was killed. */
interface PhotoDraft {
  /** The system's picker may be open. */
  picking?: boolean;
  /** Picked, and in the cropper. */
  uncropped?: LocalPhoto;
  /** Cropped, and not yet on the server. */
  unsent?: LocalPhoto;
  /** On the server and waiting for Save; null once the member has removed their photo. */
  chosen?: { photo: Photo; source?: LocalPhoto } | null;
}

// Apart from the text, since in a browser it holds the picture itself and must not be rewritten at every key.
export const usePhotoDraft = createAccountStore<PhotoDraft>('profilePhotoDraft', () => ({}));

export const updatePhotoDraft = (change: PhotoDraft) => void usePhotoDraft.setState(change);

export function clearDraft(keep: PhotoDraft = {}): void {
  void useTextDraft.setState({ edits: {} });
  void usePhotoDraft.setState(keep, true);
}
