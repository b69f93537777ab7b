import { DELETION_DAYS } from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import { html, requestLanguage, sendPage, type Context } from '../../platform';
import { readCommunity } from '../accounts';

const WORDS = {
  en: {
    title: 'Delete your data',
    how: 'You can ask for deletion in the app under Me, or here in the browser with nothing installed.',
    action: 'Sign in and request deletion',
    removed: `Your profile, listings and rank are hidden at once. Within ${DELETION_DAYS} days we erase your name, your link to Google, your place, your photos and everything you typed. Until then, signing in offers to restore the account.`,
    kept: 'People you traded with keep the amounts and dates, shown against "Deleted member". A request is refused while a payment of yours is held in escrow.',
    contact: "If you can't sign in, use the contact below.",
  },
  es: {
    title: 'Elimina tus datos',
    how: 'Puedes pedir la eliminación en la app, en Yo, o aquí en el navegador sin instalar nada.',
    action: 'Iniciar sesión y pedir la eliminación',
    removed: `Tu perfil, tus publicaciones y tu puesto se ocultan al instante. En un plazo de ${DELETION_DAYS} días borramos tu nombre, tu vínculo con Google, tu ubicación, tus fotos y todo lo que escribiste. Hasta entonces, al iniciar sesión podrás restaurar la cuenta.`,
    kept: 'Quienes comerciaron contigo conservan los importes y las fechas, a nombre de «Miembro eliminado». La solicitud se rechaza mientras haya un pago tuyo en custodia.',
    contact: 'Si no puedes iniciar sesión, usa el contacto de abajo.',
  },
};

/** The public address that Google Play asks for. */
export function serveDeletionPage(app: FastifyInstance, ctx: Context): void {
  app.get('/data-deletion', async (request, reply) => {
    const language = requestLanguage(request);
    const words = WORDS[language];
    const community = await readCommunity(ctx, language);
    const body = html`<p>${words.how}</p>
      <p><a class="button" href="/delete-account">${words.action}</a></p>
      <p>${words.removed}</p>
      <p>${words.kept}</p>
      ${community.contact && html`<p>${words.contact}</p>`}`;
    return sendPage(reply, { language, title: words.title, body, community });
  });
}
