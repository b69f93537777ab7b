import { cleanTag, firstCharacters, PROFILE_LIMITS } from '@marketplace/contract';
import { useApiQuery } from '@/services/api';
import { useDebounced } from '@/shared/ui';

const NONE: string[] = [];

/** Professions or interests that match what is typed; the most used ones while nothing is. */
export function useTagSuggestions(kind: 'professions' | 'interests', typed = ''): string[] {
  const q = useDebounced(firstCharacters(cleanTag(typed), PROFILE_LIMITS.profession.max), 150);
  const { data } = useApiQuery(
    'suggestTags',
    { params: { kind }, query: { q: q || undefined } },
    { quiet: true, keepPrevious: true },
  );
  return data?.items ?? NONE;
}
