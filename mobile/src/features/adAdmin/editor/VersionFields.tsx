import { AD_IMAGE_ASPECT, AD_LIMITS } from '@marketplace/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload, type Uploads } from '@/services/api';
import { choosePhotos, cropPhoto, keepAcrossReload, type LocalPhoto } from '@/shared/photos';
import { bannerColors } from '@/shared/tokens';
import { Button, ChoiceChips, FieldFrame, FormField, ProgressBar, Row } from '@/shared/ui';
import type { AdForm } from './adForm';
import { ColourField } from './ColourField';

export interface VersionProps {
  form: AdForm;
  /** What stands before the names of this version's fields. */
  at: '' | `otherVersions.${number}.`;
}

function PictureField({ form, at, uploads, isLogo }: VersionProps & { uploads: Uploads; isLogo: boolean }) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const { field, fieldState } = useController({ control: form.control, name: `${at}photoId` });
  const picked = useWatch({ control: form.control, name: `${at}unsentPicture` });
  const setPicked = (photo: LocalPhoto | null) => form.setValue(`${at}unsentPicture`, photo);
  const upload = usePhotoUpload(
    picked,
    ({ id, url }) => {
      form.setValue(`${at}photoId`, id, { shouldValidate: true });
      form.setValue(`${at}imageUrl`, url);
      setPicked(null);
    },
    uploads,
  );

  const frame = (photo: LocalPhoto) =>
    isLogo ? keepAcrossReload(photo) : cropPhoto(photo, { shape: AD_IMAGE_ASPECT, keep: keepAcrossReload });
  const choose = () =>
    choosePhotos({ onPicked: ([photo]) => void frame(photo).then((framed) => framed && setPicked(framed)) });
  const kind = isLogo ? 'logo' : 'picture';
  return (
    <FieldFrame
      label={t(`${kind}.label`)}
      hint={t(`${kind}.hint`)}
      error={upload.error?.message ?? fieldState.error?.message}
    >
      <Row wrap>
        <Button
          size="small"
          variant="outline"
          icon="image-outline"
          label={t(field.value ? `${kind}.replace` : `${kind}.choose`)}
          onPress={choose}
        />
        {upload.error && !upload.error.refused && (
          <Button variant="link" label={t('common:retry')} onPress={upload.retry} />
        )}
        {upload.error && <Button variant="link" label={t('picture.drop')} onPress={() => setPicked(null)} />}
      </Row>
      {upload.busy && <ProgressBar value={upload.progress} label={t('common:photo.uploading')} />}
    </FieldFrame>
  );
}

export function ArtworkFields({ form, at, uploads }: VersionProps & { uploads: Uploads }) {
  const { t } = useTranslation('adAdmin');
  const isLogo = typeof useWatch({ control: form.control, name: `${at}colour` }) === 'string';
  return (
    <>
      <ChoiceChips
        label={t('look.label')}
        value={isLogo}
        onChange={(logo) =>
          logo !== isLogo &&
          form.setValue(`${at}colour`, logo ? bannerColors.navy : null, { shouldValidate: true })
        }
        options={[
          { value: false, label: t('look.photo') },
          { value: true, label: t('look.logo') },
        ]}
      />
      <PictureField form={form} at={at} uploads={uploads} isLogo={isLogo} />
      {isLogo && <ColourField form={form} name={`${at}colour`} />}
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
