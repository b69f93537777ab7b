import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload, type Uploads } from '@/services/api';
import { choosePhotos, type LocalPhoto } from '@/shared/photos';
import { Button, FieldFrame, IconDisc, ProgressBar, Row } from '@/shared/ui';
import { Logo } from '../CommunityBrand';
import type { CommunityForm } from './communityForm';

/** A logo is never cropped, since it is often wider than it is tall. */
export function LogoField({ form, uploads }: { form: CommunityForm; uploads: Uploads }) {
  const { t } = useTranslation(['joining', 'common']);
  const { field } = useController({ control: form.control, name: 'logo' });
  const [picked, setPicked] = useState<LocalPhoto>();
  const upload = usePhotoUpload(picked, field.onChange, uploads);

  function remove() {
    if (!upload.error) field.onChange(null);
    setPicked(undefined);
  }

  return (
    <FieldFrame label={t('settings.logo')} hint={t('settings.logoHint')} error={upload.error?.message}>
      <Row wrap gap="md">
        {field.value ? (
          <Logo logo={field.value} />
        ) : (
          <IconDisc icon="image-outline" tone="neutral" size="lg" />
        )}
        <Button
          size="small"
          variant="outline"
          label={t(field.value ? 'settings.replaceLogo' : 'settings.chooseLogo')}
          onPress={() => choosePhotos({ onPicked: ([photo]) => setPicked(photo) })}
        />
        {upload.error && !upload.error.refused && (
          <Button variant="link" label={t('common:retry')} onPress={upload.retry} />
        )}
        {(field.value ?? upload.error) && (
          <Button
            variant="link"
            label={t(upload.error ? 'common:cancel' : 'settings.removeLogo')}
            onPress={remove}
          />
        )}
      </Row>
      {upload.busy && <ProgressBar value={upload.progress} label={t('common:photo.uploading')} />}
    </FieldFrame>
  );
}
