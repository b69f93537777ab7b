import { isolate, shownContact } from '@marketplace/contract';
import { reason, type Context } from '../../platform';
import { readCommunity } from './community/settings';

const lines = (...all: string[]) => all.filter(Boolean).join('\n');

/** A suspended member cannot open their notices, so the refusal itself says why, and whom to write to. */
export async function explainSuspension(ctx: Context, status: 401 | 403, why: string) {
  const { contact } = await readCommunity(ctx);
  const whom = contact && shownContact(contact);
  return reason(status, 'account_suspended', {
    en: lines(
      'An admin has suspended this account.',
      why && `Reason: ${isolate(why)}`,
      whom ? `To ask about it, contact ${whom}` : "To ask about it, contact the community's admins",
    ),
    es: lines(
      'Un administrador ha suspendido esta cuenta.',
      why && `Motivo: ${isolate(why)}`,
      `Si tienes dudas, contacta con ${whom || 'los administradores de la comunidad'}`,
    ),
  });
}
