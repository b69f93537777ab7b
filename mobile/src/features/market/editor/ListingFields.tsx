import { amountProblem, LISTING_LIMITS, MAX_AMOUNT, MIN_AMOUNT } from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Uploads } from '@/services/api';
import { formatPrice } from '@/shared/format';
import { ChoiceChips, FormField, MoneyField, readMoney, SegmentedControl } from '@/shared/ui';
import { CurrencyButton } from '../CurrencyButton';
import { categoryChoices, typeChoices } from '../labels';
import type { ListingForm } from './listingForm';
import { PhotosField } from './PhotosField';

function PriceField({ form: { control } }: { form: ListingForm }) {
  const { t } = useTranslation('market');
  const { field: price, fieldState } = useController({ control, name: 'price' });
  const { field: picker } = useController({ control, name: 'currency', rules: { deps: 'price' } });
  const { ref, value, onChange, onBlur } = price;
  const currency = picker.value;
  const { amount } = readMoney(value, currency);
  const hint =
    amount && amountProblem(amount, currency)
      ? t('editor.outsideEscrow', {
          min: formatPrice(MIN_AMOUNT, currency),
          max: formatPrice(MAX_AMOUNT, currency),
        })
      : t('editor.priceHint');

  return (
    <MoneyField
      ref={ref}
      label={t('fields.price')}
      currency={currency}
      onCurrencyChange={picker.onChange}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      hint={hint}
      error={fieldState.error?.message}
      trailing={<CurrencyButton value={currency} onChange={picker.onChange} />}
    />
  );
}

export function ListingFields({ form, uploads }: { form: ListingForm; uploads: Uploads }) {
  const { t } = useTranslation('market');
  const { field: type } = useController({ control: form.control, name: 'type' });
  const category = useController({ control: form.control, name: 'category' });
  return (
    <>
      <SegmentedControl
        label={t('fields.type')}
        options={typeChoices()}
        value={type.value}
        onChange={type.onChange}
      />
      <PhotosField form={form} uploads={uploads} />
      <FormField
        form={form}
        name="title"
        label={t('fields.title')}
        placeholder={t('editor.titleExample')}
        max={LISTING_LIMITS.title.max}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <PriceField form={form} />
      <ChoiceChips
        label={t('fields.category')}
        options={categoryChoices()}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <FormField
        form={form}
        name="description"
        label={t('fields.description')}
        placeholder={t('editor.descriptionExample')}
        max={LISTING_LIMITS.description.max}
        multiline
      />
    </>
  );
}
