import { Chip, ChipWrap } from '../controls/Chip';
import type { Choice } from '../controls/SegmentedControl';
import { FieldFrame, type FieldWords } from './FieldFrame';

type ChoiceChipsProps<Value> = FieldWords & { options: readonly Choice<Value>[] } & (
    | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
    | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
  );

/** A labelled choice of one option, or of several. */
export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>) {
  const { label, hint, error, options } = props;
  const isChosen = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

  function choose(value: Value) {
    if (!props.multiple) props.onChange(value);
    else
      props.onChange(
        isChosen(value) ? props.value.filter((kept) => kept !== value) : [...props.value, value],
      );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipWrap label={label} role={props.multiple ? 'group' : 'radiogroup'}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </ChipWrap>
    </FieldFrame>
  );
}
