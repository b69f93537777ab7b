import type { Photo } from '@marketplace/contract';
import { orNotFound, receivePhoto, Refusal, SECOND, type Context } from '../../platform';
import { readMe } from './members';
import { accountRefusals } from './refusals';

const TIMEOUT_MS = 10 * SECOND;
/** The token names a 96-pixel square; the same address serves other sizes. */
const SIZE_OPTION = /=s\d+-c$/;

export const isGooglePicture = (address: string) =>
  /^https:\/\/lh\d+\.googleusercontent\.com\/[\x21-\x7e]{1,2000}$/.test(address);

/** The address comes only from a verified token, and a redirect is never followed. */
export async function copyGooglePhoto(ctx: Context, memberId: string): Promise<Photo> {
  const address = orNotFound((await readMe(ctx, memberId)).suggestedPhotoUrl, accountRefusals.noGooglePhoto);
  const response = await fetch(address.replace(SIZE_OPTION, '=s800-c'), {
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new Refusal(accountRefusals.googleUnreachable);
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Refusal(
      response.status >= 500 ? accountRefusals.googleUnreachable : accountRefusals.noGooglePhoto,
    );
  }
  return receivePhoto(ctx, memberId, response.body, accountRefusals.googleUnreachable);
}
