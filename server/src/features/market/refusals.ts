import { reason } from '../../platform';

export const marketRefusals = {
  gone: reason(404, 'listing_gone', {
    en: 'This listing is no longer available',
    es: 'Esta publicación ya no está disponible',
  }),
  billingOff: reason(409, 'billing_not_set_up', {
    en: "Promotion isn't set up on this server yet",
    es: 'La promoción aún no está configurada en este servidor',
  }),
  receiptSpent: reason(409, 'receipt_spent', {
    en: 'This purchase has already been used',
    es: 'Esta compra ya se ha utilizado',
  }),
  noCredit: reason(409, 'no_promotion_credit', {
    en: 'You have no unused purchase',
    es: 'No tienes ninguna compra sin usar',
  }),
  notInMarket: reason(409, 'listing_not_active', {
    en: 'Only a listing that is in Market can be promoted',
    es: 'Solo se puede promocionar una publicación que esté en el Mercado',
  }),
  notActive: reason(409, 'listing_not_active', {
    en: 'Relist this listing before you promote it',
    es: 'Reactiva esta publicación antes de promocionarla',
  }),
};
