import { useEffect, useState } from 'react';
import { useContractForm } from '@/shared/ui';
import { useMe } from '@/store/session';
import { useTextDraft } from './draft';
import { useProfilePhoto } from './photo/useProfilePhoto';
import { editsOf, profileForm, valuesOf } from './profileForm';

/** The form and photo behind both profile screens, opened from the draft and written back to it. */
export function useProfileEditor() {
  const me = useMe();
  const [before] = useState(me);
  const form = useContractForm(profileForm, {
    defaultValues: {
      ...valuesOf(before),
      displayName: before.displayName || (before.suggestedName ?? ''),
      ...useTextDraft.getState().edits,
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void useTextDraft.setState({ edits: editsOf(values, valuesOf(before)) }),
      }),
    [form, before],
  );

  return { before, form, photo: useProfilePhoto(before) };
}

export type ProfileEditor = ReturnType<typeof useProfileEditor>;
