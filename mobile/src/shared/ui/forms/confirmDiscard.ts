import { i18n } from '../../translations';
import { confirm } from '../overlays/Dialog';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keep'),
    destructive: true,
  });
