import { AD_IMAGE_ASPECT, type Photo } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/features/ads';
import { usePhotoUpload, type Uploads } from '@/services/api';
import { choosePhotos, cropPhoto, keepAcrossReload, type LocalPhoto } from '@/shared/photos';
import { bannerColors, colors, radii, sizes, space } from '@/shared/tokens';
import { Button, ChipWrap, ChoiceChips, FieldFrame, Icon, ProgressBar, Row, Tappable } from '@/shared/ui';

// These belong to no form, since admins and members make banners in different ones.

/** A photo has no colour, and a logo starts with one. */
export function LookChoice({
  isLogo,
  onChange,
}: {
  isLogo: boolean;
  onChange: (colour: string | null) => void;
}) {
  const { t } = useTranslation('adAdmin');
  return (
    <ChoiceChips
      label={t('look.label')}
      value={isLogo}
      onChange={(logo) => logo !== isLogo && onChange(logo ? bannerColors.navy : null)}
      options={[
        { value: false, label: t('look.photo') },
        { value: true, label: t('look.logo') },
      ]}
    />
  );
}

interface PicturePickerProps {
  isLogo: boolean;
  hasPicture: boolean;
  error?: string;
  /** The picture that is still to be uploaded. */
  picked: LocalPhoto | null;
  onPick: (photo: LocalPhoto | null) => void;
  onUploaded: (photo: Photo) => void;
  uploads: Uploads;
}

export function PicturePicker({
  isLogo,
  hasPicture,
  error,
  picked,
  onPick,
  onUploaded,
  uploads,
}: PicturePickerProps) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const upload = usePhotoUpload(
    picked,
    (photo) => {
      onUploaded(photo);
      onPick(null);
    },
    uploads,
  );

  const frame = (photo: LocalPhoto) =>
    isLogo ? keepAcrossReload(photo) : cropPhoto(photo, { shape: AD_IMAGE_ASPECT, keep: keepAcrossReload });
  const choose = () =>
    choosePhotos({ onPicked: ([photo]) => void frame(photo).then((framed) => framed && onPick(framed)) });
  const kind = isLogo ? 'logo' : 'picture';
  return (
    <FieldFrame label={t(`${kind}.label`)} hint={t(`${kind}.hint`)} error={upload.error?.message ?? error}>
      <Row wrap>
        <Button
          size="small"
          variant="outline"
          icon="image-outline"
          label={t(hasPicture ? `${kind}.replace` : `${kind}.choose`)}
          onPress={choose}
        />
        {upload.error && !upload.error.refused && (
          <Button variant="link" label={t('common:retry')} onPress={upload.retry} />
        )}
        {upload.error && <Button variant="link" label={t('picture.drop')} onPress={() => onPick(null)} />}
      </Row>
      {upload.busy && <ProgressBar value={upload.progress} label={t('common:photo.uploading')} />}
    </FieldFrame>
  );
}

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

export function ColourSwatches({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (colour: string) => void;
}) {
  const { t } = useTranslation('adAdmin');
  return (
    <ChipWrap role="radiogroup" label={t('look.colours')}>
      {NAMES.map((each) => {
        const colour = bannerColors[each];
        const chosen = value?.toUpperCase() === colour;
        return (
          <Tappable
            key={each}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`colours.${each}`)}
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {chosen && <Icon name="checkmark" color={inkOn(colour)} />}
            </View>
          </Tappable>
        );
      })}
    </ChipWrap>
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
