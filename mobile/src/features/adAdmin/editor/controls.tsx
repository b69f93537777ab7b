import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/tokens';
import { Card, ChoiceChips, Icon, Section, Tappable, type Choice, TitleAndHint } from '@/shared/ui';
import { FIELDS_BY_GROUP, narrowsAnything, type AdForm } from './adForm';

type OpenGroup = 'creative' | 'booking';

export function FieldGroup({
  name,
  zone,
  children,
}: {
  name: OpenGroup;
  zone?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation('adAdmin');
  return (
    <Section title={t(`groups.${name}.title`)} hint={t(`groups.${name}.hint`, { zone })}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

interface FoldProps {
  form: AdForm;
  name: Exclude<keyof typeof FIELDS_BY_GROUP, OpenGroup>;
  children: ReactNode;
}

/** Settings that most ads leave alone. It starts open if one is set, and opens for a fault. */
export function Fold({ form, name, children }: FoldProps) {
  const { t } = useTranslation('adAdmin');
  const fields = FIELDS_BY_GROUP[name];
  const [open, setOpen] = useState(() => narrowsAnything(form.getValues(), fields));
  const { errors } = useFormState({ control: form.control });
  if (!open && fields.some((field) => errors[field])) setOpen(true);
  return (
    <Card flush>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.foldHead}>
        <TitleAndHint variant="strong" title={t(`groups.${name}.title`)} hint={t(`groups.${name}.hint`)} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="secondary" />
      </Tappable>
      {/* Hidden and not removed, so that a picture goes on uploading. */}
      <View style={open ? styles.foldBody : styles.hidden}>{children}</View>
    </Card>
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

interface MultipleChoiceProps {
  form: AdForm;
  name: 'weekdays' | 'interests' | 'categories' | 'listingTypes';
  options: Choice<string | number>[];
  hint?: string;
}

export function MultipleChoice({ form, name, ...props }: MultipleChoiceProps) {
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
  foldHead: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  foldBody: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  hidden: { display: 'none' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
