import { isolate, type MemberSummary, type ReportOutcome } from '@marketplace/contract';
import { i18n } from '@/shared/translations';
import { confirm } from '@/shared/ui';

export function confirmSanction(sanction: Exclude<ReportOutcome, 'dismiss'>, member: MemberSummary) {
  const t = i18n.getFixedT(null, 'admin', 'reports');
  return confirm({
    title: t(`confirm.${sanction}.title`, { name: isolate(member.displayName) }),
    message: t(`confirm.${sanction}.message`),
    confirmLabel: t(sanction),
    destructive: true,
  });
}
