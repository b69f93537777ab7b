import { AD_IMAGE_ASPECT, AD_LIMITS, firstCharacters } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { choosePhotos, cropPhoto, keepAcrossReload } from '@/shared/photos';
import {
  Button,
  Chip,
  ChipWrap,
  Column,
  FieldFrame,
  FormField,
  ProgressBar,
  Row,
  useDebounced,
} from '@/shared/ui';
import type { AdForm } from './adForm';
import { FieldGroup, usePicked } from './controls';
import { LinkField } from './LinkField';
import type { AdPicture } from './useAdEditor';

function PictureField({ form, picture: { setPicked, upload } }: { form: AdForm; picture: AdPicture }) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const photoId = usePicked(form, 'photoId');
  const choose = () =>
    choosePhotos({
      onPicked: ([photo]) =>
        void cropPhoto(photo, { shape: AD_IMAGE_ASPECT, keep: keepAcrossReload }).then(
          (cropped) => cropped && setPicked(cropped),
        ),
    });
  return (
    <FieldFrame
      label={t('fields.photoId')}
      hint={t('picture.hint')}
      error={upload.error?.message ?? photoId.error}
    >
      <Row wrap>
        <Button
          size="small"
          variant="outline"
          icon="image-outline"
          label={t(photoId.value ? 'picture.replace' : 'picture.choose')}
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

export function CreativeFields({ form, picture }: { form: AdForm; picture: AdPicture }) {
  const { t } = useTranslation('adAdmin');
  return (
    <FieldGroup name="creative">
      <PictureField form={form} picture={picture} />
      <AdvertiserField form={form} />
      <FormField
        form={form}
        name="text"
        label={t('fields.text')}
        hint={t('hints.text')}
        max={AD_LIMITS.text.max}
      />
      <FormField
        form={form}
        name="altText"
        label={t('fields.altText')}
        hint={t('hints.altText')}
        max={AD_LIMITS.altText.max}
      />
      <LinkField form={form} />
    </FieldGroup>
  );
}
