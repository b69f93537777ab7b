import { firstCharacters } from '@marketplace/contract';
import { Platform } from 'react-native';

const MAX_LENGTH = 60;

/** The model, never the name that its owner gave it. A browser is named by the server. */
export function deviceName(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? firstCharacters(Platform.constants.Model, MAX_LENGTH) : undefined;
}
