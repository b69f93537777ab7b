import type { Me } from '@marketplace/contract';

/** Where an account stands. Each stage before `member` has one screen, and can see no other. */
type Stage = 'signedOut' | 'leaving' | 'setup' | 'member';

export function stageOf(me: Me | null): Stage {
  if (!me) return 'signedOut';
  if (me.deletionRequestedAt) return 'leaving';
  return me.setupDone ? 'member' : 'setup';
}

export const HOME_OF = { signedOut: '/sign-in', leaving: '/restore', setup: '/setup', member: '/' } as const;

const STAGE_OF_ROUTE: Record<string, Stage | 'any'> = {
  '(auth)/sign-in': 'signedOut',
  '(auth)/restore': 'leaving',
  '(auth)/setup': 'setup',
  '(auth)/oauthredirect': 'any',
};

/** A route is for members unless it is listed above, so a new screen is guarded from the start. */
export const stageOfRoute = (route: string) => STAGE_OF_ROUTE[route] ?? 'member';

export const mayOpen = (route: string, stage: Stage) => [stage, 'any'].includes(stageOfRoute(route));
