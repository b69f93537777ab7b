import { issue, parseCount, pointAdjustment, problems, type ManagedMember } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/services/api';
import {
  Button,
  FormError,
  FormField,
  present,
  Sheet,
  showRefusal,
  showToast,
  Text,
  useContractForm,
} from '@/shared/ui';

const signedCount = z.string().transform((typed, context) => {
  const size = parseCount(typed.replace(/^\s*[-+−–]/, ''));
  if (size === undefined) {
    context.addIssue(issue(problems.wholeNumber));
    return z.NEVER;
  }
  return /^\s*[-−–]/.test(typed) ? -size : size;
});
const typedAdjustment = z.object({ points: signedCount.pipe(pointAdjustment.shape.points) });

function AdjustPointsSheet({ member, onClose }: { member: ManagedMember; onClose: () => void }) {
  const { t } = useTranslation('admin', { keyPrefix: 'members' });
  const form = useContractForm(typedAdjustment, { mode: 'onSubmit', defaultValues: { points: '' } });
  const adjust = useApiMutation('adjustPoints', {
    onError: (error) => showRefusal(form, error),
    onSuccess: () => {
      onClose();
      showToast(t('adjusted'));
    },
  });
  const save = form.handleSubmit((body) => adjust.mutate({ params: { id: member.id }, body }));

  return (
    <Sheet
      title={t('adjustPoints')}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('adjustPoints')} busy={adjust.isPending} onPress={() => void save()} />
        </>
      }
    >
      <Text variant="bodyStrong">{member.displayName}</Text>
      <FormField
        form={form}
        name="points"
        label={t('pointsLabel')}
        hint={t('pointsHint')}
        keyboardType="numbers-and-punctuation"
      />
    </Sheet>
  );
}

export const adjustPointsOf = (member: ManagedMember) =>
  present<void>((close) => <AdjustPointsSheet member={member} onClose={close} />);
