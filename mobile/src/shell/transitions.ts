/** Editors, and the screen of one thing. A conversation is a place to stay, and slides in like the rest. */
const isModal = (route: string) =>
  /\/(new|edit|\[\w+\](\/index)?)$/.test(route) && !route.startsWith('chat/');

/**
 * How a route arrives. A modal rises as a screen of the stack and is not presented natively: iOS would draw it
 * over the recovery screen and the toasts, and would make a modal of every screen that is opened from it.
 */
export const transitionTo = (route: string) => (isModal(route) ? 'slide_from_bottom' : 'slide_from_right');
