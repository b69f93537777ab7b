import { AD_LIMITS } from '@marketplace/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Uploads } from '@/services/api';
import { FormField } from '@/shared/ui';
import type { AdForm } from './adForm';
import { ArtworkPicker } from './artwork';

interface VersionProps {
  form: AdForm;
  /** What stands before the names of this version's fields. */
  at: '' | `otherVersions.${number}.`;
}

export function ArtworkFields({ form, at, uploads }: VersionProps & { uploads: Uploads }) {
  const { t } = useTranslation('adAdmin');
  const { field, fieldState } = useController({ control: form.control, name: `${at}photoId` });
  const unsentPicture = useWatch({ control: form.control, name: `${at}unsentPicture` });
  const colour = useWatch({ control: form.control, name: `${at}colour` });
  return (
    <ArtworkPicker
      colour={colour}
      photoId={field.value}
      unsentPicture={unsentPicture}
      error={fieldState.error?.message}
      onChange={(name, value) =>
        form.setValue(`${at}${name}`, value, { shouldValidate: name === 'colour' || name === 'photoId' })
      }
      uploads={uploads}
      colourField={
        <FormField
          form={form}
          name={`${at}colour`}
          label={t('fields.colour')}
          hint={t('hints.colour')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      }
    />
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
