import { isApplicant, type Me } from '@marketplace/contract';

/** Where an account stands. Each stage before `member` sees only its own screens. */
type Stage = 'signedOut' | 'leaving' | 'setup' | 'waiting' | 'member';

export function stageOf(me: Me | null): Stage {
  if (!me) return 'signedOut';
  if (me.deletionRequestedAt) return 'leaving';
  if (!me.setupDone) return 'setup';
  return isApplicant(me) ? 'waiting' : 'member';
}

export const HOME_OF = {
  signedOut: '/sign-in',
  leaving: '/restore',
  setup: '/setup',
  waiting: '/waiting',
  member: '/',
} as const;

const STAGE_OF_ROUTE: Record<string, Stage | 'any'> = {
  '(auth)/sign-in': 'signedOut',
  '(auth)/restore': 'leaving',
  '(auth)/setup': 'setup',
  '(auth)/waiting': 'waiting',
  '(auth)/oauthredirect': 'any',
  'invite/[code]': 'any',
};

const ALSO_FOR_APPLICANTS = ['profile/edit', 'delete-account'];

/** A route is for members unless it is listed above, so a new screen is guarded from the start. */
export const stageOfRoute = (route: string) => STAGE_OF_ROUTE[route] ?? 'member';

export const mayOpen = (route: string, stage: Stage) =>
  [stage, 'any'].includes(stageOfRoute(route)) ||
  (stage === 'waiting' && ALSO_FOR_APPLICANTS.includes(route));
