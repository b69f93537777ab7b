import { isApplicant, JOINING_LIMITS, PROFILE_LIMITS } from '@marketplace/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/features/editing';
import { Card, FormField, type Screen, SwitchRow, usePicked } from '@/shared/ui';
import { useMe } from '@/store/session';
import { BusinessFields } from './fields/BusinessFields';
import { InterestsField } from './fields/InterestsField';
import { PlaceField } from './fields/PlaceField';
import { ProfessionField } from './fields/ProfessionField';
import { LiveCard, LiveChecklist } from './ProfilePreview';
import type { ProfileEditor } from './useProfileEditor';

interface ProfileFormScreenProps extends ComponentProps<typeof Screen> {
  editor: ProfileEditor;
}

/** Every field of a profile over a pinned Save. `children` come before them. */
export function ProfileFormScreen({ editor, children, ...screen }: ProfileFormScreenProps) {
  const { t } = useTranslation('profile');
  const { form } = editor;
  const discoverable = usePicked(form, 'discoverable');
  const me = useMe();
  const applies = isApplicant(me);
  return (
    <EditorScreen
      {...screen}
      editor={editor}
      saveLabel={applies && !me.setupDone ? t('note.send') : undefined}
    >
      {children}
      <LiveCard {...editor} />
      <FormField
        form={form}
        name="displayName"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        hint={me.verified ? t('name.verifiedHint') : undefined}
        max={PROFILE_LIMITS.name.max}
        aria-required
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('profession')}
      />
      {applies && (
        <FormField
          form={form}
          name="applicationNote"
          label={t('note.label')}
          hint={t('note.hint')}
          max={JOINING_LIMITS.note.max}
          multiline
        />
      )}
      <LiveChecklist {...editor} />
      <ProfessionField form={form} />
      <PlaceField form={form} />
      <InterestsField form={form} />
      <FormField
        form={form}
        name="bio"
        label={t('bio.label')}
        placeholder={t('bio.placeholder')}
        max={PROFILE_LIMITS.bio.max}
        multiline
      />
      <BusinessFields form={form} />
      <Card>
        <SwitchRow label={t('discoverable.label')} hint={t('discoverable.hint')} {...discoverable} />
      </Card>
    </EditorScreen>
  );
}
