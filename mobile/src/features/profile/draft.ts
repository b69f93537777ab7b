import type { Photo } from '@marketplace/contract';
import { createDrafts, SOLE_RECORD } from '@/features/editing';
import type { LocalPhoto } from '@/shared/photos';
import { createAccountStore } from '@/store/accountStore';
import type { ProfileValues } from './profileForm';

export const profileDrafts = createDrafts<ProfileValues, { edits: Partial<ProfileValues> }>(
  'profileDraft',
  ({ edits }) => (Object.keys(edits).length > 0 ? { [SOLE_RECORD]: { edits } } : {}),
);

/** A new photo on its way, step by step, so that it resumes wherever the app was killed. */
interface PhotoDraft {
  /** The system's picker may be open. */
  picking?: boolean;
  /** Picked, and in the cropper. */
  uncropped?: LocalPhoto;
  /** Cropped, and not yet on the server. */
  unsent?: LocalPhoto;
  /** The file behind the form's photo, to show at once and to send again if the server has swept it. */
  sent?: { id: string; source?: LocalPhoto };
}

type FirstPhotoDraft = PhotoDraft & { chosen?: { photo: Photo; source?: LocalPhoto } | null };

function upgrade({ chosen, ...steps }: FirstPhotoDraft): PhotoDraft {
  if (chosen === undefined) return steps;
  void profileDrafts.setState(({ [SOLE_RECORD]: draft }) => ({
    [SOLE_RECORD]: { edits: { ...draft?.edits, photo: chosen && chosen.photo } },
  }));
  return { ...steps, ...(chosen && { sent: { id: chosen.photo.id, source: chosen.source } }) };
}

// Apart from the text, since in a browser it holds the picture itself and must not be rewritten at every key.
export const usePhotoDraft = createAccountStore('profilePhotoDraft', (): PhotoDraft => ({}), upgrade);

export const updatePhotoDraft = (change: PhotoDraft) => void usePhotoDraft.setState(change);
