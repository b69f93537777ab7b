import { InviteScreen } from '@/features/joining';
import { useSession } from '@/store/session';
import { HOME_OF, stageOf } from './stages';

export const InviteRoute = () => (
  <InviteScreen home={HOME_OF[useSession((session) => stageOf(session.me))]} />
);
