import { issue, parseCount, pointAdjustment, problems, type ManagedMember } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '@/services/api';
import { FormField, FormSheet, present, showToast, Text, useContractForm } from '@/shared/ui';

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

  async function adjust(body: { points: number }) {
    await call('adjustPoints', { params: { id: member.id }, body });
    onClose();
    showToast(t('adjusted'));
  }

  return (
    <FormSheet
      form={form}
      title={t('adjustPoints')}
      submitLabel={t('adjustPoints')}
      onSubmit={adjust}
      onClose={onClose}
    >
      <Text variant="bodyStrong">{member.displayName}</Text>
      <FormField
        form={form}
        name="points"
        label={t('pointsLabel')}
        hint={t('pointsHint')}
        keyboardType="numbers-and-punctuation"
      />
    </FormSheet>
  );
}

export const adjustPointsOf = (member: ManagedMember) =>
  present<void>((close) => <AdjustPointsSheet member={member} onClose={close} />);
