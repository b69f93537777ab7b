interface KeyPress {
  nativeEvent: KeyboardEvent;
  preventDefault(): void;
}

/** In a browser, Enter sends and Shift+Enter makes a new line. */
export const inputBehaviour = (send: () => void) => ({
  rows: 1,
  style: { fieldSizing: 'content' },
  onKeyPress(event: KeyPress) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});
