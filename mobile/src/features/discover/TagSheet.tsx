import { cleanTag } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagSuggestions } from '@/features/profile';
import { Button, Chip, ChipWrap, SearchField, Sheet } from '@/shared/ui';

interface TagSheetProps {
  filter: 'profession' | 'interest';
  applied: string | undefined;
  onApply: (tag: string | undefined) => void;
  onClose: () => void;
}

/** Takes a suggestion or any typed text, since a rare profession is never suggested. */
export function TagSheet({ filter, applied, onApply, onClose }: TagSheetProps) {
  const { t } = useTranslation(['discover', 'common']);
  const [typed, setTyped] = useState(applied ?? '');
  const suggestions = useTagSuggestions(`${filter}s`, typed === applied ? '' : typed);
  const applyTyped = () => onApply(cleanTag(typed) || undefined);

  return (
    <Sheet
      title={t(`filters.${filter}.title`)}
      onClose={onClose}
      action={applied ? { label: t('common:clear'), onPress: () => onApply(undefined) } : undefined}
      footer={<Button label={t('filters.apply')} onPress={applyTyped} />}
    >
      <SearchField
        label={t(`filters.${filter}.search`)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={applyTyped}
      />
      <ChipWrap label={t('filters.suggestions')}>
        {suggestions.map((tag) => (
          <Chip key={tag} role="button" label={tag} selected={tag === applied} onPress={() => onApply(tag)} />
        ))}
      </ChipWrap>
    </Sheet>
  );
}
