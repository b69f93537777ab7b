import { useTranslation } from 'react-i18next';
import { useFreshMe } from '@/services/api';
import { goBack } from '@/shared/ui';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileEditor } from './useProfileEditor';

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  useFreshMe();
  return <ProfileFormScreen title={t('editTitle')} editor={useProfileEditor(goBack)} />;
}
