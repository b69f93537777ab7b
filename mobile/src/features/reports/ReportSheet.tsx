import { newReport, REPORT_REASON_LIMITS, type ReportTargetType } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/services/api';
import { FormField, FormSheet, showToast, Text, useContractForm } from '@/shared/ui';

interface ReportSheetProps {
  target: { type: ReportTargetType; id: string };
  visible: boolean;
  onClose: () => void;
}

const reasonForm = newReport.pick({ reason: true });

/** Closing it keeps what was typed for as long as the screen stays open. */
export function ReportSheet({ target, visible, onClose }: ReportSheetProps) {
  const { t } = useTranslation('admin');
  const form = useContractForm(reasonForm, { mode: 'onSubmit', defaultValues: { reason: '' } });

  async function send({ reason }: { reason: string }) {
    await call('createReport', { body: { targetType: target.type, targetId: target.id, reason } });
    form.reset();
    onClose();
    showToast(t('report.sent'));
  }

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t(`report.title.${target.type}`)}
      submitLabel={t('report.send')}
      onSubmit={send}
      onClose={onClose}
    >
      <Text tone="secondary">{t('report.privacy')}</Text>
      <FormField
        form={form}
        name="reason"
        label={t('report.reason')}
        max={REPORT_REASON_LIMITS.max}
        multiline
      />
    </FormSheet>
  );
}
