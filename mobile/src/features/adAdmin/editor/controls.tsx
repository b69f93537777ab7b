import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/tokens';
import { Card, ChoiceChips, Section, type Choice } from '@/shared/ui';
import type { AdForm, AdValues } from './adForm';

type GroupName = 'creative' | 'schedule' | 'delivery' | 'audience';

export function FieldGroup({ name, children }: { name: GroupName; children: ReactNode }) {
  const { t } = useTranslation('adAdmin');
  return (
    <Section title={t(`groups.${name}.title`)} hint={t(`groups.${name}.hint`)}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

/** Two inputs side by side where there is room. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

/** A value that is picked, not typed. Picking checks again the field whose fault it may mend. */
export function usePicked<Name extends keyof AdValues>(form: AdForm, name: Name, affects?: keyof AdValues) {
  const { field, fieldState } = useController({ control: form.control, name });
  function onChange(value: AdValues[Name]) {
    field.onChange(value);
    if (affects && form.formState.isSubmitted) void form.trigger(affects);
  }
  return { value: field.value, onChange, error: fieldState.error?.message };
}

interface SeveralProps {
  form: AdForm;
  name: FieldPathByValue<AdValues, string[] | number[]>;
  options: Choice<string | number>[];
  hint?: string;
}

export function Several({ form, name, ...props }: SeveralProps) {
  const { t } = useTranslation('adAdmin');
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ChoiceChips<string | number>
      multiple
      {...props}
      label={t(`fields.${name}`)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
