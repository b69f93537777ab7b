import { useTranslation } from 'react-i18next';
import { goBack } from '@/shared/ui';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileEditor } from './useProfileEditor';

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  return <ProfileFormScreen title={t('editTitle')} editor={useProfileEditor(goBack)} />;
}
