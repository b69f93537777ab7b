import { reason } from '../../platform';

export const notOpen = reason(409, 'programme_not_open', {
  en: "This programme isn't open to join",
  es: 'Este programa no admite inscripciones',
});

export const notEligible = reason(403, 'not_eligible', {
  en: 'Only eligible creators can see earnings',
  es: 'Solo los creadores aptos pueden ver los ingresos',
});

export const hasParticipants = reason(409, 'programme_has_participants', {
  en: "Members have joined, so it can't be a draft again. Close it instead",
  es: 'Ya tiene participantes, así que no puede volver a ser un borrador. Ciérralo',
});
