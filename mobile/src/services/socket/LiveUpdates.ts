import { useEffect } from 'react';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { refreshTopics } from '../api';
import { keepSocketOpen } from './client';
import { useSocketFrame } from './frames';

/** Holds the member's socket. The language is part of its address, since the server words its refusals. */
export function LiveUpdates() {
  const token = useSession((session) => session.token);
  const language = usePreferences((preferences) => preferences.language);
  useSocketFrame('resync', () => void refreshTopics('chats', 'messages', 'escrows'));
  useSocketFrame('escrowState', () => void refreshTopics('escrows', 'chats', 'points'));
  useSocketFrame('statement', () => void refreshTopics('escrows'));
  useSocketFrame('notice', () => void refreshTopics('notices', 'listings', 'members'));
  useEffect(() => (token ? keepSocketOpen(token, language) : undefined), [token, language]);
  return null;
}
