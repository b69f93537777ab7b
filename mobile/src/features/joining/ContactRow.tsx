import { shownContact } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { MenuRow, openContact } from '@/shared/ui';

export function ContactRow({ contact }: { contact: string }) {
  const { t } = useTranslation('joining');
  return (
    <MenuRow
      icon="help-buoy-outline"
      label={t('contact')}
      hint={shownContact(contact)}
      onPress={() => openContact(contact)}
    />
  );
}
