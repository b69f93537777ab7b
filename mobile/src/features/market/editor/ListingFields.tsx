import { amountProblem, LISTING_LIMITS, MAX_AMOUNT, MIN_AMOUNT } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '@/features/editing';
import type { Uploads } from '@/services/api';
import { formatPrice } from '@/shared/format';
import {
  ChoiceChips,
  Counter,
  FieldFrame,
  FormField,
  readMoney,
  SegmentedControl,
  usePicked,
} from '@/shared/ui';
import { categoryChoices, typeChoices } from '../labels';
import { PriceField } from '../PriceField';
import type { ListingForm } from './listingForm';

function ListingPrice({ form }: { form: ListingForm }) {
  const { t } = useTranslation('market');
  const [price, currency] = useWatch({ control: form.control, name: ['price', 'currency'] });
  const { amount } = readMoney(price, currency);
  const hint =
    amount && amountProblem(amount, currency)
      ? t('editor.outsideEscrow', {
          min: formatPrice(MIN_AMOUNT, currency),
          max: formatPrice(MAX_AMOUNT, currency),
        })
      : t('editor.priceHint');

  return (
    <PriceField form={form} name="price" currencyName="currency" label={t('fields.price')} hint={hint} />
  );
}

function PhotosField({ form, uploads }: { form: ListingForm; uploads: Uploads }) {
  const { t } = useTranslation('market');
  const { value: photos, onChange, error } = usePicked(form, 'photoIds');
  const count = { used: photos.length, max: LISTING_LIMITS.photos };
  return (
    <FieldFrame
      label={t('fields.photos')}
      hint={count.used > 1 ? t('photos.hint') : undefined}
      error={error}
      aside={<Counter {...count} label={t('photos.count', count)} />}
    >
      <PhotoGrid
        hasCover
        photos={photos}
        max={count.max}
        addLabel={t('photos.add')}
        change={(next) => onChange(next(form.getValues('photoIds')))}
        uploads={uploads}
      />
    </FieldFrame>
  );
}

export function ListingFields({ form, uploads }: { form: ListingForm; uploads: Uploads }) {
  const { t } = useTranslation('market');
  const [type, category] = [usePicked(form, 'type'), usePicked(form, 'category')];
  return (
    <>
      <SegmentedControl label={t('fields.type')} options={typeChoices()} {...type} />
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
      <ListingPrice form={form} />
      <ChoiceChips label={t('fields.category')} options={categoryChoices()} {...category} />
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
