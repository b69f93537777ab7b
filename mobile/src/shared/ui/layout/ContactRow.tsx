import { shownContact } from '@marketplace/contract';
import type { IconName } from '../basics/Icon';
import { openContact } from '../openContact';
import { MenuRow } from './MenuRow';

interface ContactRowProps {
  label: string;
  icon?: IconName;
  /** A website, a phone number or an email address. */
  contact: string;
}

export const ContactRow = ({ label, icon = 'help-buoy-outline', contact }: ContactRowProps) => (
  <MenuRow icon={icon} label={label} hint={shownContact(contact)} onPress={() => openContact(contact)} />
);
