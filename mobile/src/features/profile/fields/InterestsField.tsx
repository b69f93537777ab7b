import { cleanTag, fold, isolate, PROFILE_LIMITS } from '@marketplace/contract';
import { memo, useDeferredValue } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shownInterest } from '@/shared/format';
import { Chip, ChipWrap, Column, Counter, Field, IconButton } from '@/shared/ui';
import type { ProfileForm } from '../profileForm';
import { useTagSuggestions } from '../useTagSuggestions';
import { addInterests, removeInterest } from './interestEdits';
import { Suggestions } from './Suggestions';

const MAX_TAGS = PROFILE_LIMITS.interests;
/** Commas of several scripts, so that a typed or pasted list becomes tags. */
const SEPARATOR = /[,;\n，、،]/;

interface InterestChipsProps {
  form: ProfileForm;
  tags: string[];
  suggestions: string[];
}

/** The chips cost several times what the input does, so they are drawn after it, and only on a change. */
const InterestChips = memo(function InterestChips({ form, tags, suggestions }: InterestChipsProps) {
  const { t } = useTranslation('profile');
  const taken = new Set(tags.map(shownInterest).map(fold));
  return (
    <>
      <Suggestions
        label={t('interests.suggestions')}
        tags={tags.length < MAX_TAGS ? suggestions.filter((tag) => !taken.has(fold(tag))) : []}
        icon="add"
        nameOf={(tag) => t('interests.addNamed', { tag })}
        onPick={(tag) => addInterests(form, [tag])}
      />
      {tags.length > 0 && (
        <ChipWrap label={t('interests.chosen')}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              selected
              label={shownInterest(tag)}
              trailingIcon="close"
              aria-label={t('interests.removeNamed', { tag: shownInterest(tag) })}
              onPress={() => removeInterest(form, tag)}
            />
          ))}
        </ChipWrap>
      )}
    </>
  );
});

export function InterestsField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile');
  const { field, fieldState, formState } = useController({ control: form.control, name: 'typedInterest' });
  const { ref, value: typed } = field;
  const tags = useWatch({ control: form.control, name: 'interests' });
  const shownTags = useDeferredValue(tags);
  const suggestions = useTagSuggestions('interests', typed);

  function type(text: string) {
    const parts = text.split(SEPARATOR);
    addInterests(form, parts.slice(0, -1), parts.at(-1));
  }

  const addTyped = () => addInterests(form, typed.split(SEPARATOR));
  const twin = tags.find((tag) => fold(tag) === fold(cleanTag(typed)));
  const count = { used: tags.length, max: MAX_TAGS };

  return (
    <Column gap="xs">
      <Field
        ref={ref}
        label={t('interests.label')}
        placeholder={t('interests.placeholder')}
        aside={<Counter {...count} label={t('interests.counter', count)} />}
        hint={twin && t('interests.already', { tag: isolate(twin) })}
        error={fieldState.error?.message ?? formState.errors.interests?.message}
        value={typed}
        onChangeText={type}
        autoComplete="off"
        enterKeyHint="enter"
        submitBehavior="submit"
        // react-native-web knows only the older name of `submitBehavior`.
        blurOnSubmit={false}
        onSubmitEditing={addTyped}
        trailing={
          typed !== '' && <IconButton icon="add-circle" label={t('interests.add')} onPress={addTyped} />
        }
      />
      <InterestChips form={form} tags={shownTags} suggestions={suggestions} />
    </Column>
  );
}
