import { Column, MenuRow, Text } from '@/shared/ui';

export interface Option {
  id: string;
  label: string;
  hint?: string;
}

interface PickListProps {
  options: Option[];
  /** Shown when the search found nothing. */
  none: string;
  onPick: (option: Option) => void;
}

export function PickList({ options, none, onPick }: PickListProps) {
  if (options.length === 0) return <Text tone="secondary">{none}</Text>;
  return (
    <Column gap="xs">
      {options.map((option) => (
        <MenuRow
          key={option.id}
          label={option.label}
          hint={option.hint}
          chevron={false}
          onPress={() => onPick(option)}
        />
      ))}
    </Column>
  );
}
