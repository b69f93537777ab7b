import { singlePage, isFromLoopback, type Context, type Route } from '../../../platform';
import { endSession, listDevices } from '../sessions';
import { admit } from './admit';
import { googleClientIds, googleVerifier } from './google';
import { issueNonce } from './nonces';
import { standInIdentity } from './standIn';

const JWT_SHAPE = /^[\w-]+\.[\w-]+\.[\w-]*$/;
/** Enough for a room of people who sign up together behind one address, and try twice. */
const MIN_SIGN_INS_PER_MINUTE = 300;
const SHARE_OF_GENERAL_LIMIT = 1 / 5;

export function signInRoutes(route: Route, root: Context): void {
  const verifyWithGoogle = googleVerifier(root);
  const hasGoogle = googleClientIds(root).length > 0;
  const isForGoogle = (token: string) => root.config.mode !== 'local' || (hasGoogle && JWT_SHAPE.test(token));
  const limit = {
    byAddress: true,
    perMinute: Math.max(
      MIN_SIGN_INS_PER_MINUTE,
      Math.floor(root.config.RATE_LIMIT_PER_MINUTE * SHARE_OF_GENERAL_LIMIT),
    ),
  };

  route('createNonce', ({ ctx }) => issueNonce(ctx), limit);
  route(
    'signIn',
    async ({ ctx, request, body: { idToken, deviceName = '' } }) => {
      const identity = isForGoogle(idToken)
        ? await verifyWithGoogle(idToken)
        : standInIdentity(idToken, isFromLoopback(request));
      return admit(ctx, identity, deviceName);
    },
    limit,
  );
  route('signOut', ({ ctx, viewer }) => endSession(ctx, viewer.id, viewer.sessionId));
  route('listDevices', async ({ ctx, viewer }) => singlePage(await listDevices(ctx, viewer)));
  route('signOutDevice', ({ ctx, viewer, params }) => endSession(ctx, viewer.id, params.id));
}
