import { AD_LIMITS, firstCharacters } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery, type Uploads } from '@/services/api';
import { Chip, ChipWrap, Column, FormField, useDebounced } from '@/shared/ui';
import type { AdForm } from './adForm';
import { FieldGroup } from './controls';
import { LinkField } from './LinkField';
import { ArtworkFields, WordsField } from './VersionFields';

/** Offers the names in use, so that one shop's ads end up in one report. */
function AdvertiserField({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { max } = AD_LIMITS.advertiser;
  const typed = useWatch({ control: form.control, name: 'advertiser' }).trim();
  const q = useDebounced(firstCharacters(typed, max));
  const known = useApiQuery(
    'listAdvertisers',
    { query: { q, limit: 3 } },
    { quiet: true, keepPrevious: true, enabled: q !== '' },
  );
  const names = known.data?.items.map(({ name }) => name) ?? [];
  return (
    <Column gap="xs">
      <FormField
        form={form}
        name="advertiser"
        label={t('fields.advertiser')}
        max={max}
        autoCapitalize="words"
      />
      {typed !== '' && names.length > 0 && !names.includes(typed) && (
        <ChipWrap label={t('editor.knownAdvertisers')}>
          {names.map((name) => (
            <Chip
              key={name}
              icon="storefront-outline"
              label={name}
              onPress={() => form.setValue('advertiser', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipWrap>
      )}
    </Column>
  );
}

export function CreativeFields({ form, uploads }: { form: AdForm; uploads: Uploads }) {
  return (
    <FieldGroup name="creative">
      <ArtworkFields form={form} at="" uploads={uploads} />
      <AdvertiserField form={form} />
      <WordsField form={form} at="" name="text" />
      <WordsField form={form} at="" name="button" />
      <LinkField form={form} />
    </FieldGroup>
  );
}
