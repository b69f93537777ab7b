import { PROFILE_LIMITS } from '@marketplace/contract';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormField } from '@/shared/ui';
import type { ProfileForm } from '../profileForm';
import { useTagSuggestions } from '../useTagSuggestions';
import { Suggestions } from './Suggestions';

export function ProfessionField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile');
  const typed = useWatch({ control: form.control, name: 'profession' });
  const suggestions = useTagSuggestions('professions', typed);
  const pick = useCallback(
    (profession: string) => form.setValue('profession', profession, { shouldValidate: true }),
    [form],
  );
  return (
    <Column gap="xs">
      <FormField
        form={form}
        name="profession"
        label={t('profession.label')}
        placeholder={t('profession.placeholder')}
        max={PROFILE_LIMITS.profession.max}
        autoComplete="organization-title"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <Suggestions
        label={t('profession.suggestions')}
        tags={suggestions.includes(typed) ? [] : suggestions}
        onPick={pick}
      />
    </Column>
  );
}
