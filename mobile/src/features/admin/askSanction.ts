import {
  isolate,
  SANCTION_REASON_LIMITS,
  type MemberSummary,
  type ReportOutcome,
} from '@marketplace/contract';
import { i18n } from '@/shared/translations';
import { promptText } from '@/shared/ui';

type Sanction = Exclude<ReportOutcome, 'dismiss'>;

/** Says what the sanction does, asks for the reason that the member will read, and applies it. */
export function askSanction(
  sanction: Sanction,
  member: MemberSummary,
  apply: (reason: string) => Promise<unknown>,
) {
  const t = i18n.getFixedT(null, 'admin', 'reports');
  promptText({
    title: t(`confirm.${sanction}.title`, { name: isolate(member.displayName) }),
    message: t(`confirm.${sanction}.message`),
    label: t('reason'),
    limits: SANCTION_REASON_LIMITS,
    submitLabel: t(sanction),
    destructive: true,
    onSubmit: apply,
    done: t(`done.${sanction}`),
  });
}
