import { AD_IMAGE_ASPECT, adCreativeFields, cleanLine, type Photo } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner, inkOn } from '@/features/ads';
import { usePhotoUpload, type Uploads } from '@/services/api';
import { choosePhotos, cropPhoto, keepAcrossReload, type LocalPhoto } from '@/shared/photos';
import { bannerColors, colors, radii, sizes, space } from '@/shared/tokens';
import {
  Button,
  ChipWrap,
  ChoiceChips,
  Column,
  FieldFrame,
  Icon,
  ProgressBar,
  Row,
  Tappable,
} from '@/shared/ui';

// These belong to no form, since admins and members make banners in different ones.

export interface Artwork {
  /** Null for a photo. */
  colour: string | null;
  photoId: string;
  imageUrl: string;
  /** Chosen, and not yet on the server. */
  unsentPicture: LocalPhoto | null;
}

type BannerWords = Record<'advertiser' | 'text' | 'button', string> & { altText?: string };

/** A banner as it stands in a form. `unnamed` stands in for the advertiser. */
export function DraftBanner({ draft, unnamed }: { draft: Artwork & BannerWords; unnamed: string }) {
  const { t } = useTranslation('adAdmin');
  const { advertiser, text, altText = '', button, colour, imageUrl, unsentPicture } = draft;
  return (
    <AdBanner
      ad={{
        advertiser: cleanLine(advertiser) || unnamed,
        text: cleanLine(text) || t('preview.text'),
        altText,
        placeholder: '',
        colour:
          colour === null
            ? null
            : (adCreativeFields.shape.colour.safeParse(colour).data ?? bannerColors.navy),
        button: cleanLine(button) || null,
        imageUrl: unsentPicture?.decoded ? unsentPicture.uri : imageUrl || null,
      }}
    />
  );
}

interface ArtworkPickerProps extends Omit<Artwork, 'imageUrl'> {
  error?: string;
  onChange: (name: keyof Artwork, value: Artwork[keyof Artwork]) => void;
  uploads: Uploads;
  /** Stands over a logo's swatches. */
  colourField?: ReactNode;
}

/** A photo, or a logo on a colour. */
export function ArtworkPicker(props: ArtworkPickerProps) {
  const { colour, photoId, unsentPicture, error, onChange, uploads, colourField } = props;
  const { t } = useTranslation(['adAdmin', 'common']);
  const isLogo = colour !== null;
  const onPick = (photo: LocalPhoto | null) => onChange('unsentPicture', photo);

  function keep({ id, url }: Photo) {
    onChange('photoId', id);
    onChange('imageUrl', url);
    onPick(null);
  }
  const upload = usePhotoUpload(unsentPicture, keep, uploads);

  const frame = (photo: LocalPhoto) =>
    isLogo ? keepAcrossReload(photo) : cropPhoto(photo, { shape: AD_IMAGE_ASPECT, keep: keepAcrossReload });
  const choose = () =>
    choosePhotos({ onPicked: ([photo]) => void frame(photo).then((framed) => framed && onPick(framed)) });
  const kind = isLogo ? 'logo' : 'picture';
  return (
    <>
      <ChoiceChips
        label={t('look.label')}
        value={isLogo}
        onChange={(logo) => logo !== isLogo && onChange('colour', logo ? bannerColors.navy : null)}
        options={[
          { value: false, label: t('look.photo') },
          { value: true, label: t('look.logo') },
        ]}
      />
      <FieldFrame label={t(`${kind}.label`)} hint={t(`${kind}.hint`)} error={upload.error?.message ?? error}>
        <Row wrap>
          <Button
            size="small"
            variant="outline"
            icon="image-outline"
            label={t(photoId ? `${kind}.replace` : `${kind}.choose`)}
            onPress={choose}
          />
          {upload.error && !upload.error.refused && (
            <Button variant="link" label={t('common:retry')} onPress={upload.retry} />
          )}
          {upload.error && <Button variant="link" label={t('picture.drop')} onPress={() => onPick(null)} />}
        </Row>
        {upload.busy && <ProgressBar value={upload.progress} label={t('common:photo.uploading')} />}
      </FieldFrame>
      {isLogo && (
        <Column gap="xs">
          {colourField}
          <ColourSwatches value={colour} onChange={(chosen) => onChange('colour', chosen)} />
        </Column>
      )}
    </>
  );
}

const NAMES = Object.keys(bannerColors) as (keyof typeof bannerColors)[];

function ColourSwatches({ value, onChange }: { value: string; onChange: (colour: string) => void }) {
  const { t } = useTranslation('adAdmin');
  return (
    <ChipWrap role="radiogroup" label={t('look.colours')}>
      {NAMES.map((each) => {
        const colour = bannerColors[each];
        const chosen = value.toUpperCase() === colour;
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
