import { AD_LIMITS } from '@marketplace/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Uploads } from '@/services/api';
import { Column, FormField } from '@/shared/ui';
import type { AdForm } from './adForm';
import { ColourSwatches, LookChoice, PicturePicker } from './artwork';

export interface VersionProps {
  form: AdForm;
  /** What stands before the names of this version's fields. */
  at: '' | `otherVersions.${number}.`;
}

export function ArtworkFields({ form, at, uploads }: VersionProps & { uploads: Uploads }) {
  const { t } = useTranslation('adAdmin');
  const { field, fieldState } = useController({ control: form.control, name: `${at}photoId` });
  const picked = useWatch({ control: form.control, name: `${at}unsentPicture` });
  const colour = useWatch({ control: form.control, name: `${at}colour` });
  const isLogo = typeof colour === 'string';
  const setColour = (value: string | null) => form.setValue(`${at}colour`, value, { shouldValidate: true });
  return (
    <>
      <LookChoice isLogo={isLogo} onChange={setColour} />
      <PicturePicker
        isLogo={isLogo}
        hasPicture={Boolean(field.value)}
        error={fieldState.error?.message}
        picked={picked}
        onPick={(photo) => form.setValue(`${at}unsentPicture`, photo)}
        onUploaded={({ id, url }) => {
          form.setValue(`${at}photoId`, id, { shouldValidate: true });
          form.setValue(`${at}imageUrl`, url);
        }}
        uploads={uploads}
      />
      {isLogo && (
        <Column gap="xs">
          <FormField
            form={form}
            name={`${at}colour`}
            label={t('fields.colour')}
            hint={t('hints.colour')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ColourSwatches value={colour} onChange={setColour} />
        </Column>
      )}
    </>
  );
}

export function WordsField({ form, at, name }: VersionProps & { name: 'text' | 'button' | 'altText' }) {
  const { t } = useTranslation('adAdmin');
  return (
    <FormField
      form={form}
      name={`${at}${name}`}
      label={t(`fields.${name}`)}
      hint={t(`hints.${name}`)}
      max={AD_LIMITS[name].max}
    />
  );
}
