import type { Actions } from '../support/actions';

export const actions: Actions = {
  settleAttempt: 'The app calls it after a lost answer, so every row passes through it',
  advanceClock: 'The app does not call it',
  uploadPhoto: 'A photo changes nothing until a form saves it, and a spare one is swept',
  copyGooglePhoto: 'As for uploadPhoto',
  createNonce: 'No tap sends it, and a spare one expires',
  signIn: 'A token that was lost cannot be given again, so the member is asked to try again',
  signOut: 'It ends the session that would ask what happened',
  sendAdEvents: 'No tap sends it, and the server counts each token once',
  setPushToken: 'The app sends it at every connection, and a repeat changes nothing',
  markConversationRead: 'No tap sends it, and a repeat changes nothing',
};
