import { isolate, type MemberProgramme } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { Button, showToast } from '@/shared/ui';

export const canJoin = ({ phase, joinedAt }: MemberProgramme) => phase === 'open' && joinedAt === null;

export function JoinButton({ programme, size }: { programme: MemberProgramme; size?: 'small' }) {
  const { t } = useTranslation('creators');

  const title = isolate(programme.title);
  const join = useApiMutation('joinProgramme', {
    onSuccess: () => showToast(t('joinedToast', { title })),
  });
  return (
    <Button
      size={size}
      label={t('join')}
      aria-label={t('joinNamed', { title })}

      busy={join.isPending}
      onPress={() => join.mutate({ params: { id: programme.id } })}
    />
  );
}
