import type { TextInputProps } from 'react-native';

/** On a phone, a multiline input grows by itself and Return makes a new line. */
export const inputBehaviour = (_send: () => void): TextInputProps => ({});
