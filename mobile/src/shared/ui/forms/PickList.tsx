import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { MenuRow } from '../layout/MenuRow';
import { Column } from '../layout/stacks';

export interface PickOption {
  id: string;
  label: string;
  hint?: string;
}

interface PickListProps {
  options: PickOption[];
  /** Shown when the search found nothing. */
  none: string;
  /** The id of the option that has a tick. */
  chosen?: string;
  onPick: (option: PickOption) => void;
}

export function PickList({ options, none, chosen, onPick }: PickListProps) {
  if (options.length === 0) return <Text tone="secondary">{none}</Text>;
  return (
    <Column gap="xs">
      {options.map((option) => (
        <MenuRow
          key={option.id}
          label={option.label}
          hint={option.hint}
          chevron={false}
          trailing={option.id === chosen && <Icon name="checkmark" tone="accent" />}
          onPress={() => onPick(option)}
        />
      ))}
    </Column>
  );
}
