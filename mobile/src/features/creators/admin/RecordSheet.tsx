import { CREATOR_METRICS, type ProgrammeParticipant } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { createDrafts, DraftNotice, useEditor } from '@/features/editing';
import { PriceField } from '@/features/market';
import { call } from '@/services/api';
import { Button, FormError, FormField, Sheet, showToast } from '@/shared/ui';
import { recordForm, valuesOf } from './recordForm';

const drafts = createDrafts<ReturnType<typeof valuesOf>>('creatorRecordDrafts');

interface RecordSheetProps {
  programmeId: string;
  participant: ProgrammeParticipant;
  reread: (participant: ProgrammeParticipant) => Promise<ProgrammeParticipant>;
  onClose: () => void;
}

export function RecordSheet({ programmeId, participant, reread, onClose }: RecordSheetProps) {
  const { t } = useTranslation(['creators', 'common']);
  const params = { id: programmeId, memberId: participant.member.id };
  const editor = useEditor({
    drafts,
    record: participant,
    idOf: ({ member }) => `${programmeId}/${member.id}`,
    valuesOf: (saved = participant) => valuesOf(saved.record),
    schema: recordForm,
    together: { earnings: ['currency'] },
    // The server takes the figures only as a whole.
    async update({ ifUnchanged: _, ...changes }, seen) {
      const { earnings, currency, ...metrics } = { ...recordForm.parse(valuesOf(seen.record)), ...changes };
      const record = { metrics, earnings, currency };
      await call('setCreatorRecord', { params, body: { ...record, ifUnchanged: { record: seen.record } } });
      return { ...seen, record };
    },
    reread,
    clashes: (theirs) => ({
      ...Object.fromEntries(
        CREATOR_METRICS.map((metric) => [metric, { label: t(`metrics.${metric}`), theirs: theirs[metric] }]),
      ),
      earnings: { label: t('earned'), theirs: `${theirs.earnings} ${theirs.currency}` },
    }),
    onSaved: () => showToast(t('admin.recordSaved')),
    leave: onClose,
  });
  const { form } = editor;

  return (
    <Sheet
      title={participant.member.displayName}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('common:save')} busy={editor.saving} onPress={() => void editor.save()} />
        </>
      }
    >
      <DraftNotice editor={editor} />
      {CREATOR_METRICS.map((metric) => (
        <FormField
          key={metric}
          form={form}
          name={metric}
          label={t(`metrics.${metric}`)}
          placeholder="0"
          inputMode="numeric"
        />
      ))}
      <PriceField
        form={form}
        name="earnings"
        currencyName="currency"
        label={t('earned')}
        hint={t('admin.totalsHint')}
        placeholder="0"
      />
    </Sheet>
  );
}
