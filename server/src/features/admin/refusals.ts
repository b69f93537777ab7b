import { reason } from '../../platform';

export const adminRefusals = {
  renamed: reason(409, 'renamed', {
    en: 'This member has changed their name. Check the new one first',
    es: 'Este miembro ha cambiado de nombre. Comprueba primero el nuevo',
  }),
  ownReport: reason(400, 'own_report', {
    en: "You can't report yourself, or your own listing or message",
    es: 'No puedes denunciarte a ti ni tu propia publicación o mensaje',
  }),
  ownCase: reason(403, 'own_case', {
    en: 'This report is about you, so another admin must decide it',
    es: 'Esta denuncia es sobre ti, así que debe decidirla otro administrador',
  }),
  reportDecided: reason(404, 'not_found', {
    en: 'This report has already been decided, or what it held back has changed',
    es: 'Esta denuncia ya está resuelta, o lo que retenía ha cambiado',
  }),
  noListing: reason(409, 'no_listing', {
    en: 'This report is not about a listing',
    es: 'Esta denuncia no es sobre una publicación',
  }),
  noProfile: reason(409, 'no_profile', {
    en: 'This report is not about a profile',
    es: 'Esta denuncia no es sobre un perfil',
  }),
  nothingToRemove: reason(409, 'nothing_to_remove', {
    en: 'The profile no longer has this',
    es: 'El perfil ya no tiene esto',
  }),
  lastAdmin: reason(409, 'last_admin', {
    en: "The community's only admin can't be deleted. The operator must make another admin first",
    es: 'No se puede eliminar al único administrador. El operador debe nombrar antes a otro',
  }),
  adminNotSuspended: reason(409, 'admin_not_suspended', {
    en: "An admin can't be suspended. The operator must revoke the role first",
    es: 'No se puede suspender a un administrador. El operador debe retirarle antes el rol',
  }),
  noDeletionRequest: reason(409, 'no_deletion_request', {
    en: 'This member has no open deletion request',
    es: 'Este miembro no tiene ninguna solicitud de eliminación abierta',
  }),
};
