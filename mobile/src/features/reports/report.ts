import {
  cleanLine,
  firstCharacters,
  REPORT_REASON_LIMITS,
  type ChatMessage,
  type NewReport,
} from '@marketplace/contract';
import { call } from '@/services/api';
import { formatDateTime } from '@/shared/format';
import { i18n } from '@/shared/translations';
import { promptText, showMenu } from '@/shared/ui';

const t = i18n.getFixedT(null, 'admin', 'report');

const MAX_OFFERED = 100;
const PREVIEW_LENGTH = 90;

/** Asks what is wrong, and sends the report. */
export function askToReport(targetType: NewReport['targetType'], targetId: string) {
  promptText({
    title: t(`title.${targetType}`),
    message: t(targetType === 'message' ? 'messagePrivacy' : 'privacy'),
    label: t('reason'),
    limits: REPORT_REASON_LIMITS,
    submitLabel: t('send'),
    onSubmit: (reason) => call('createReport', { body: { targetType, targetId, reason } }),
    done: t('sent'),
  });
}

function previewOf({ kind, body }: ChatMessage): string {
  if (kind === 'image') return t('photo');
  return firstCharacters(cleanLine(body), PREVIEW_LENGTH) || t('paymentRequest');
}

/** Asks which of the other member's messages is wrong, or whether it is their profile, and then why. */
export function reportInChat(partnerId: string, history: ChatMessage[]): void {
  const theirs = history
    .filter(({ senderId }) => senderId === partnerId)
    .sort((a, b) => b.seq - a.seq)
    .slice(0, MAX_OFFERED);
  if (theirs.length === 0) return askToReport('member', partnerId);
  showMenu({
    title: t('which'),
    actions: [
      { label: t('theirProfile'), icon: 'person-outline', onPress: () => askToReport('member', partnerId) },
      ...theirs.map((message) => ({
        label: previewOf(message),
        hint: formatDateTime(message.sentAt),
        icon: message.kind === 'image' ? ('image-outline' as const) : ('chatbubble-outline' as const),
        onPress: () => askToReport('message', message.id),
      })),
    ],
  });
}
