import { reason } from '../../platform';

export const notYourListing = reason(403, 'not_your_listing', {
  en: 'You can request payment only for your own listings',
  es: 'Solo puedes solicitar pagos por tus propias publicaciones',
});

export const listingSold = reason(409, 'listing_sold', {
  en: 'This listing is marked sold. Relist it to request payment',
  es: 'Esta publicación está marcada como vendida. Reactívala para solicitar un pago',
});

export const notYourStep = reason(403, 'not_your_step', {
  en: 'Only the other member can do this',
  es: 'Solo la otra persona puede hacer esto',
});

export const wrongState = reason(409, 'wrong_state', {
  en: "This can't be done at this stage of the transaction",
  es: 'No se puede hacer esto en esta fase de la transacción',
});

export const ownDispute = reason(403, 'own_dispute', {
  en: 'You are part of this transaction, so another admin must decide it',
  es: 'Formas parte de esta transacción, así que debe decidirla otro administrador',
});

export const paymentsNotSetUp = reason(409, 'not_set_up', {
  en: "Payments aren't set up on this server yet",
  es: 'Los pagos aún no están configurados en este servidor',
});

export const moneyHeld = reason(409, 'escrow_open', {
  en: "Your data can't be deleted while money is held in escrow. Finish your funded, delivered or disputed transactions first",
  es: 'No se pueden eliminar tus datos mientras haya dinero en garantía. Termina antes tus transacciones pagadas, entregadas o en disputa',
});

export const badSignature = reason(401, 'bad_signature', {
  en: 'The signature is missing, wrong or too old',
  es: 'La firma falta, es incorrecta o es demasiado antigua',
});

export const wrongAmount = reason(422, 'wrong_amount', {
  en: "The amount or currency differs from the escrow's",
  es: 'El importe o la moneda no coinciden con los de la transacción',
});

export const currencyChanged = reason(409, 'currency_changed', {
  en: "This listing's currency has changed. Choose it again and check the amount",
  es: 'La moneda de esta publicación ha cambiado. Elígela de nuevo y revisa el importe',
});

export const soldToAnother = reason(409, 'sold_to_another', {
  en: "This product has been sold to someone else. You weren't charged",
  es: 'Este producto se ha vendido a otra persona. No se te ha cobrado nada',
});

export const paymentUnknown = reason(409, 'payment_unknown', {
  en: "The payment provider didn't answer. Try again; you won't be charged twice",
  es: 'El proveedor de pagos no ha respondido. Vuelve a intentarlo; no se te cobrará dos veces',
});
