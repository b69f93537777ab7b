import type { EndpointName } from '@marketplace/contract';
import { useEffect } from 'react';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { fetchAfresh } from '../api';
import { keepSocketOpen } from './client';
import { useSocketFrame } from './frames';

/** The answers that frames keep current, and that a gap in the frames therefore leaves behind. */
const LIVE_ENDPOINTS: EndpointName[] = [
  'listConversations',
  'countUnread',
  'getConversation',
  'listMessages',
  'getEscrow',
  'listEscrows',
];

/** Holds the member's socket. The language is part of its address, since the server words its refusals. */
export function LiveUpdates() {
  const token = useSession((session) => session.token);
  const language = usePreferences((preferences) => preferences.language);
  useSocketFrame('resync', () => LIVE_ENDPOINTS.forEach((name) => void fetchAfresh([name])));
  useEffect(() => (token ? keepSocketOpen(token, language) : undefined), [token, language]);
  return null;
}
