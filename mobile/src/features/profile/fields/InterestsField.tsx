import {
  cleanTag,
  fold,
  isolate,
  mergeTags,
  problems,
  PROFILE_LIMITS,
  visibleLength,
} from '@marketplace/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/shared/translations';
import { announce, Chip, ChipWrap, Column, Counter, Field, IconButton } from '@/shared/ui';
import type { ProfileForm } from '../profileForm';
import { useTagSuggestions } from '../useTagSuggestions';
import { Suggestions } from './Suggestions';

const MAX_TAGS = PROFILE_LIMITS.interests;
/** Commas of several scripts, so that a typed or pasted list becomes tags. */
const SEPARATOR = /[,;\n，、،]/;

function faultOf(tags: string[]) {
  const { max } = PROFILE_LIMITS.interest;
  if (tags.length > MAX_TAGS) return problems.tooMany(MAX_TAGS);
  return tags.some((tag) => visibleLength(tag) > max) ? problems.tooLong(max) : undefined;
}

export function InterestsField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile');
  const { field, fieldState, formState } = useController({ control: form.control, name: 'typedInterest' });
  const { ref, value: typed } = field;
  const tags = useWatch({ control: form.control, name: 'interests' });
  const taken = new Set(tags.map(fold));
  const suggestions = useTagSuggestions('interests', typed).filter((tag) => !taken.has(fold(tag)));

  function show(nextTags: string[], text: string) {
    form.clearErrors(['interests', 'typedInterest']);
    form.setValue('interests', nextTags);
    form.setValue('typedInterest', text);
  }

  /** Adds what fits. The rest stays in the input, with the reason. */
  function add(candidates: string[], unfinished = '') {
    let next = tags;
    const refused: string[] = [];
    let fault;
    for (const candidate of candidates) {
      const grown = mergeTags([...next, candidate]);
      const wording = faultOf(grown);
      if (wording) refused.push(candidate.trim());
      else next = grown;
      fault ??= wording;
    }
    show(next, [...refused, unfinished.trimStart()].filter(Boolean).join(', '));
    if (fault) form.setError('typedInterest', { message: fault[currentLanguage()] });
    if (next.length > tags.length)
      announce(t('interests.added', { tag: next.slice(tags.length).join(', ') }));
  }

  function type(text: string) {
    const parts = text.split(SEPARATOR);
    add(parts.slice(0, -1), parts.at(-1));
  }

  function remove(tag: string) {
    show(
      tags.filter((kept) => kept !== tag),
      typed,
    );
    announce(t('interests.removed', { tag }));
  }

  const addTyped = () => add(typed.split(SEPARATOR));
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
      <Suggestions
        label={t('interests.suggestions')}
        tags={tags.length < MAX_TAGS ? suggestions : []}
        icon="add"
        nameOf={(tag) => t('interests.addNamed', { tag })}
        onPick={(tag) => add([tag])}
      />
      {tags.length > 0 && (
        <ChipWrap label={t('interests.chosen')}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              selected
              label={tag}
              trailingIcon="close"
              aria-label={t('interests.removeNamed', { tag })}
              onPress={() => remove(tag)}
            />
          ))}
        </ChipWrap>
      )}
    </Column>
  );
}
