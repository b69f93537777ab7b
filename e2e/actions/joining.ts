import type { Actions } from '../support/actions';

const UNUSED = 'The app does not call it';

export const actions: Actions = {
  updateCommunity: UNUSED,
  applyAgain: UNUSED,
  approveApplication: UNUSED,
  refuseApplication: UNUSED,
  createInvite: UNUSED,
  revokeInvite: UNUSED,
  acceptInvite: UNUSED,
};
