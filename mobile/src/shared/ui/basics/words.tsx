import { flex } from '../layout/flex';
import { Column } from '../layout/stacks';
import { Hint, Text, type TextVariant, type Tone } from './Text';

interface TitledProps {
  title: string;
  hint?: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** A title over its hint, which take the free width of a row. */
export const TitleAndHint = ({ title, hint, variant = 'bodyStrong', tone }: TitledProps) => (
  <Column gap="xxs" style={flex.fill}>
    <Text variant={variant} tone={tone}>
      {title}
    </Text>
    <Hint>{hint}</Hint>
  </Column>
);

/** What someone wrote, under a label. With no text there is no label either. */
export const LabelledText = ({ label, text }: { label: string; text?: string | null }) =>
  text ? (
    <Column gap="xxs">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  ) : null;
