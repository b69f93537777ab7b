import {
  cleanLine,
  firstCharacters,
  missingProfileSteps,
  PROFILE_LIMITS,
  type Me,
} from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/features/editing';
import { call, toApiError, type ApiRequest } from '@/services/api';
import { showToast, WordedError } from '@/shared/ui';
import { setMe, useMe } from '@/store/session';
import { askWhichTown } from './askWhichTown';
import { celebrate } from './celebrate';
import { profileDrafts, updatePhotoDraft, usePhotoDraft } from './draft';
import { useProfilePhoto } from './photo/useProfilePhoto';
import { profileForm, valuesOf, type ProfileValues } from './profileForm';

/** A photo must not keep a newcomer out. */
const SETUP_PHOTO_WAIT_MS = 8000;

/** The form and photo behind both profile screens. */
export function useProfileEditor(leave?: () => void) {
  const { t } = useTranslation('profile');
  const me = useMe();
  const [before] = useState(me);

  const clashes = (theirs: ProfileValues) => ({
    photoId: { label: t('photo.title') },
    displayName: { label: t('name.label'), theirs: theirs.displayName },
    profession: { label: t('profession.label'), theirs: theirs.profession },
    city: { label: t('city.label'), theirs: theirs.city },
    interests: { label: t('interests.label'), theirs: theirs.interests.join(', ') },
    bio: { label: t('bio.label'), theirs: theirs.bio },
    website: { label: t('business.website'), theirs: theirs.website },
    phone: { label: t('business.phone'), theirs: theirs.phone },
    openingHours: { label: t('business.openingHours'), theirs: theirs.openingHours },
    applicationNote: { label: t('note.label'), theirs: theirs.applicationNote },
    discoverable: { label: t('discoverable.label') },
  });

  const editor = useEditor({
    drafts: profileDrafts,
    record: me,
    valuesOf: (record = me) => valuesOf(record),
    suggested: me.setupDone ? {} : { displayName: me.suggestedName ?? '' },
    schema: profileForm,
    together: { photoId: ['photo'], city: ['cityId', 'geo'] },
    pictureWaitMs: before.setupDone ? undefined : SETUP_PHOTO_WAIT_MS,
    beforeSave: settleTown,
    reread: () => call('getMe'),
    update,
    clashes,
    onSaved,
    leave,
  });
  const photo = useProfilePhoto(me, editor.form, editor.uploads);

  /** Whether Save may go ahead: a town that was typed but not picked may need a question first. */
  async function settleTown(): Promise<boolean> {
    const { city, cityId } = editor.form.getValues();
    const typed = firstCharacters(cleanLine(city), PROFILE_LIMITS.city.max);
    if (!typed || cityId !== null || (typed === me.city && me.cityId === null)) return true;
    // The server guesses no town either, so a question that cannot be asked need not stop the save.
    const answer = await askWhichTown(typed).catch(() => 'asTyped' as const);
    if (answer === 'asTyped') return true;
    if (typeof answer === 'object') editor.form.setValues({ city: answer.name, cityId: answer.id });
    else editor.form.setError('city', { message: t(`city.${answer}`) }, { shouldFocus: true });
    return typeof answer === 'object';
  }

  async function update(body: ApiRequest<'updateMe'>['body']): Promise<Me> {
    try {
      return await call('updateMe', { body });
    } catch (error) {
      if (!toApiError(error).fields.photoId) throw error;
      // The server sweeps uploads that wait too long for a profile.
      editor.form.setValues({ photo: me.photo });
      updatePhotoDraft({ unsent: usePhotoDraft.getState().sent?.source });
      throw new WordedError(t('photo.expired'), { cause: error });
    }
  }

  function onSaved(saved: Me): void {
    // A photo that may still get through stays in the draft for Edit profile.
    const unsent = photo.error?.refused ? undefined : usePhotoDraft.getState().unsent;
    const earned = saved.points - before.points;
    const completed = missingProfileSteps(me).length > 0 && missingProfileSteps(saved).length === 0;
    void usePhotoDraft.setState({ unsent }, true);
    setMe(saved);
    if (completed && earned > 0) celebrate(earned);
    if (unsent) showToast(t('savedWithoutPhoto'), { tone: 'warning' });
    else if (before.setupDone) showToast(t('saved'));
  }

  function discard() {
    void usePhotoDraft.setState({}, true);
    editor.discard();
  }

  return { ...editor, before, photo, discard };
}

export type ProfileEditor = ReturnType<typeof useProfileEditor>;
