import { newReport, REPORT_REASON_LIMITS, type ReportTargetType } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import {
  Button,
  FormError,
  FormField,
  Sheet,
  showRefusal,
  showToast,
  Text,
  useContractForm,
} from '@/shared/ui';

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
  const report = useApiMutation('createReport', {
    onError: (error) => showRefusal(form, error),
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(t('report.sent'));
    },
  });
  const send = form.handleSubmit(({ reason }) =>
    report.mutate({ body: { targetType: target.type, targetId: target.id, reason } }),
  );

  return (
    <Sheet
      visible={visible}
      title={t(`report.title.${target.type}`)}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('report.send')} busy={report.isPending} onPress={() => void send()} />
        </>
      }
    >
      <Text tone="secondary">{t('report.privacy')}</Text>
      <FormField
        form={form}
        name="reason"
        label={t('report.reason')}
        max={REPORT_REASON_LIMITS.max}
        multiline
      />
    </Sheet>
  );
}
