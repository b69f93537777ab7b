import { useTranslation } from 'react-i18next';
import { useFreshMe } from '@/services/api';
import { Notice } from '@/shared/ui';
import { useMe } from '@/store/session';

/** An admin may have changed it since the app opened, so it is asked for again. */
export function useCreatorEligible(): boolean {
  useFreshMe();
  return useMe().creatorEligible;
}

export function EligibilityTerms() {
  const { t } = useTranslation('creators');
  return <Notice icon="sparkles" title={t('eligibility.title')} message={t('eligibility.terms')} />;
}
