import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { adCampaigns, adRequests } from '../tables';

const ANSWERED = {
  en: { title: 'Your banner has an answer', body: 'Open it to read what the admins decided' },
  es: { title: 'Tu anuncio tiene respuesta', body: 'Ábrelo para leer qué han decidido los administradores' },
};

/** Call when a draft is published or archived, which answers the request behind it, if there is one. */
export async function tellProposer(ctx: Context, adId: string): Promise<void> {
  const [request] = await ctx.db.select().from(adRequests).where(eq(adRequests.adId, adId));
  if (!request) return;
  const { memberId, text, declineReason: reason, declinedBy: adminId } = request;
  const approved =
    (await ctx.db.$count(adCampaigns, and(eq(adCampaigns.id, adId), eq(adCampaigns.state, 'live')))) > 0;
  await ctx.announce('adRequestAnswered', { memberId, text, approved, reason, adminId });
  await ctx.announce('memberNotified', {
    memberId,
    notice: (language) => ({ ...ANSWERED[language], path: `/advertise/${request.id}` }),
  });
}
