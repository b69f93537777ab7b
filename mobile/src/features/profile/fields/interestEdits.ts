import { mergeTags, problems, PROFILE_LIMITS, visibleLength } from '@marketplace/contract';
import { currentLanguage, i18n } from '@/shared/translations';
import { announce } from '@/shared/ui';
import type { ProfileForm } from '../profileForm';

const t = i18n.getFixedT(null, 'profile');

function faultOf(tags: string[]) {
  const { max } = PROFILE_LIMITS.interest;
  if (tags.length > PROFILE_LIMITS.interests) return problems.tooMany(PROFILE_LIMITS.interests);
  return tags.some((tag) => visibleLength(tag) > max) ? problems.tooLong(max) : undefined;
}

/** Adds what fits. The rest stays in the input, with the reason. */
export function addInterests(form: ProfileForm, candidates: string[], unfinished = ''): void {
  const before = form.getValues('interests');
  let tags = before;
  const refused: string[] = [];
  let fault;
  for (const candidate of candidates) {
    const grown = mergeTags([...tags, candidate]);
    const wording = faultOf(grown);
    if (wording) refused.push(candidate.trim());
    else tags = grown;
    fault ??= wording;
  }

  form.clearErrors(['interests', 'typedInterest']);
  form.setValue('typedInterest', [...refused, unfinished.trimStart()].filter(Boolean).join(', '));
  if (fault) form.setError('typedInterest', { message: fault[currentLanguage()] });
  if (tags.length === before.length) return;
  form.setValue('interests', tags);
  announce(t('interests.added', { tag: tags.slice(before.length).join(', ') }));
}

export function removeInterest(form: ProfileForm, tag: string): void {
  form.clearErrors(['interests', 'typedInterest']);
  form.setValue(
    'interests',
    form.getValues('interests').filter((kept) => kept !== tag),
  );
  announce(t('interests.removed', { tag }));
}
