import type { TextInputKeyPressEvent } from 'react-native';

const GROWS_WITH_ITS_TEXT: object = { rows: 1, style: { fieldSizing: 'content' } };

/** In a browser, Enter sends and Shift+Enter makes a new line. */
export const inputBehaviour = (send: () => void) => ({
  ...GROWS_WITH_ITS_TEXT,
  onKeyPress(event: TextInputKeyPressEvent) {
    const press = event.nativeEvent;
    if (!(press instanceof KeyboardEvent) || press.key !== 'Enter' || press.shiftKey || press.isComposing)
      return;
    event.preventDefault();
    send();
  },
});
