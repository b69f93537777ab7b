import { useTranslation } from 'react-i18next';
import { Screen } from '@/shared/ui';

export default function Tab() {
  const { t } = useTranslation('me');
  return <Screen large title={t('tabs.community')} />;
}
