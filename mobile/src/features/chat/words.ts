import { type ChatMessage, ESCROW_NEWS_WORDS, type EscrowNews } from '@marketplace/contract';
import { isToday } from 'date-fns/isToday';
import { formatDate, formatTime } from '@/shared/format';
import { currentLanguage, i18n } from '@/shared/translations';

/** A message in a few words, for the list and for screen readers. */
export const previewOf = ({ kind, body }: Pick<ChatMessage, 'kind' | 'body'>) =>
  kind === 'text' ? body.replace(/\s+/g, ' ') : i18n.t(kind === 'image' ? 'photo' : kind, { ns: 'chat' });

export const newsInWords = (event: EscrowNews['event']) => ESCROW_NEWS_WORDS[event][currentLanguage()];

export const timeOrDate = (at: string) => (isToday(at) ? formatTime(at) : formatDate(at));
