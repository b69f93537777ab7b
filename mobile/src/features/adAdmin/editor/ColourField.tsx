import { useWatch, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/features/ads';
import { bannerColors, colors, radii, sizes, space } from '@/shared/tokens';
import { ChipWrap, Column, FormField, Icon, Tappable } from '@/shared/ui';
import type { AdForm, AdValues } from './adForm';

const NAMES = [
  'navy',
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'cream',
] as const;

/** Some colours to tap, and a field for a shop's own. */
export function ColourField({
  form,
  name,
}: {
  form: AdForm;
  name: FieldPathByValue<AdValues, string | null>;
}) {
  const { t } = useTranslation('adAdmin');
  const typed = useWatch({ control: form.control, name });
  return (
    <Column gap="xs">
      <FormField
        form={form}
        name={name}
        label={t('fields.colour')}
        hint={t('hints.colour')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipWrap role="radiogroup" label={t('look.colours')}>
        {NAMES.map((each) => {
          const colour = bannerColors[each];
          const chosen = typed?.toUpperCase() === colour;
          return (
            <Tappable
              key={each}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`colours.${each}`)}
              onPress={() => form.setValue(name, colour, { shouldValidate: true })}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: colour }]}>
                {chosen && <Icon name="checkmark" color={inkOn(colour)} />}
              </View>
            </Tappable>
          );
        })}
      </ChipWrap>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, height: sizes.touch, padding: space.xs, borderRadius: radii.pill },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
});
