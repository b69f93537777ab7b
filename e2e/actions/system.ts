import type { Actions } from '../support/actions';

export const actions: Actions = {
  settleAttempt: 'The app calls it after a lost answer, so every row passes through it',
  advanceClock: 'The app does not call it',
  uploadPhoto: 'A photo changes nothing until a form saves it, and a spare one is swept',
  copyGooglePhoto: 'As for uploadPhoto',
  createNonce: 'No tap sends it, and a spare one expires',
  signIn: 'It has no session to ask with, so actOnce.spec.ts tries it in a table of its own',
  signOut: 'As for signIn',
  sendAdEvents: 'No tap sends it, and the server counts each token once',
  setPushToken: 'The app sends it at every connection, and a repeat changes nothing',
  markConversationRead: 'No tap sends it, and a repeat changes nothing',
};
