import { readInviteCode } from '@marketplace/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { communityStore } from '@/store/community';

/** An invite link only leaves its code behind. The visitor then goes through sign-in like anyone else. */
export function InviteScreen({ home }: { home: string }) {
  const { code } = useLocalSearchParams<{ code: string }>();
  useEffect(() => void communityStore.setState({ inviteCode: readInviteCode(code) || null }), [code]);
  return <Redirect href={home} />;
}
