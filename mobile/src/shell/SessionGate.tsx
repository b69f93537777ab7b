import { router, Stack, useSegments, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { colors } from '@/shared/tokens';
import { useReducedMotion } from '@/shared/ui';
import { rememberDestination, takeDestination } from '@/store/destination';
import { useSession } from '@/store/session';
import { MemberServices } from './MemberServices';
import { screenLayout } from './screenLayout';
import { HOME_OF, mayOpen, stageOf, stageOfRoute } from './stages';
import { transitionTo } from './transitions';

const useStage = () => useSession((session) => stageOf(session.me));

function Guarded({ route, children }: { route: string; children: ReactNode }) {
  return mayOpen(route, useStage()) ? children : null;
}

/** Moves the member on whenever the screen that is open is not one for their stage. */
function useDetour() {
  const stage = useStage();
  const route = useSegments().join('/');
  const href = useUnstableGlobalHref();
  const allowed = mayOpen(route, stage);
  const lastStage = useRef(stage);

  const detour = useEffectEvent(() => {
    const { me, ended } = useSession.getState();
    if (stageOfRoute(route) === 'member' && href !== HOME_OF.member) {
      const followedLink = lastStage.current === stage;
      if (followedLink) rememberDestination(href, me?.id);
      else if (ended?.by === 'expiry' || ended?.by === 'revoked') rememberDestination(href, ended.accountId);
    }
    if (router.canDismiss()) router.dismissAll();
    router.replace(HOME_OF[stage]);
    const destination = stage === 'member' && me && takeDestination(me.id);
    if (destination) router.navigate(destination);
  });

  useEffect(() => {
    if (!allowed) detour();
    lastStage.current = stage;
  }, [allowed, stage]);
}

function Detours() {
  useDetour();
  return null;
}

/** `Stack.Protected` was tried: it ignores a move to a guarded route, which strands a visitor, and took more code. */
export function SessionGate() {
  const stage = useStage();
  const fades = useReducedMotion() || stage !== 'member';
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: fades ? 'fade' : transitionTo(route.name),
          contentStyle: { backgroundColor: colors.canvas },
        })}
        screenLayout={({ route, children }) => (
          <Guarded route={route.name}>{screenLayout({ children })}</Guarded>
        )}
      />
      <Detours />
      {stage === 'member' && <MemberServices />}
    </>
  );
}
