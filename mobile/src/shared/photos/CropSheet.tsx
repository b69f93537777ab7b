import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Button, flex, Hint, IconButton, Row, Sheet, showToast } from '../ui';
import { CENTRED, reframe, regionOf } from './cropGeometry';
import { CropStage } from './CropStage';
import { cut, type DecodedPhoto, type LocalPhoto } from './localPhoto';

export interface CropOptions {
  /** A circle, or a width divided by a height. */
  shape: 'circle' | number;
  /** The longest side of the result, in pixels. */
  maxSide?: number;
  /** Stores the result while the sheet still covers the form, which could otherwise be saved without it. */
  keep?: (cropped: LocalPhoto) => Promise<LocalPhoto>;
}

const STEP = 0.1;
const ZOOM_STEP = 1.25;
const NUDGES = [
  { name: 'zoomOut', icon: 'remove', change: { zoom: 1 / ZOOM_STEP } },
  { name: 'zoomIn', icon: 'add', change: { zoom: ZOOM_STEP } },
  { name: 'left', icon: 'arrow-back', change: { x: -STEP } },
  { name: 'right', icon: 'arrow-forward', change: { x: STEP } },
  { name: 'up', icon: 'arrow-up', change: { y: -STEP } },
  { name: 'down', icon: 'arrow-down', change: { y: STEP } },
] as const;

interface CropSheetProps extends CropOptions {
  photo: DecodedPhoto;
  finish: (cropped: LocalPhoto | undefined) => void;
}

export function CropSheet({ photo, shape, maxSide, keep, finish }: CropSheetProps) {
  const { t } = useTranslation();
  const framing = useSharedValue(CENTRED);
  const [cutting, setCutting] = useState(false);
  const aspect = shape === 'circle' ? 1 : shape;

  function accept() {
    setCutting(true);
    cut(photo, regionOf(framing.get(), photo.decoded, aspect), maxSide)
      .then(keep)
      .then(finish, () => {
        showToast(t('photo.pickFailed'), { tone: 'danger' });
        finish(undefined);
      });
  }

  return (
    <Sheet
      title={t('photo.crop.title')}
      onClose={() => finish(undefined)}
      footer={<Button label={t('photo.crop.use')} busy={cutting} onPress={accept} />}
    >
      <CropStage photo={photo} aspect={aspect} round={shape === 'circle'} framing={framing} />
      <Row gap="xs" wrap style={flex.centre}>
        {NUDGES.map(({ name, icon, change }) => (
          <IconButton
            key={name}
            variant="inset"
            repeatable
            icon={icon}
            label={t(`photo.crop.${name}`)}
            onPress={() => framing.set(reframe(framing.get(), change, photo.decoded, aspect))}
          />
        ))}
      </Row>
      <Hint align="center">{t('photo.crop.hint')}</Hint>
    </Sheet>
  );
}
