import type { ChatMessage } from '@marketplace/contract';
import { isToday } from 'date-fns/isToday';
import { formatDate, formatTime } from '@/shared/format';
import { i18n } from '@/shared/translations';

/** A message in a few words, for the list and for screen readers. */
export const previewOf = ({ kind, body }: Pick<ChatMessage, 'kind' | 'body'>) =>
  kind === 'text' ? body.replace(/\s+/g, ' ') : i18n.t(kind === 'image' ? 'photo' : kind, { ns: 'chat' });

export const timeOrDate = (at: string) => (isToday(at) ? formatTime(at) : formatDate(at));
