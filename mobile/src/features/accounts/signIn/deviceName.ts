import { firstCharacters } from '@marketplace/contract';
import { Platform } from 'react-native';

const MAX_LENGTH = 60;

/** The model, never the name that its owner gave it. */
export function deviceName(): string {
  if (Platform.OS === 'android') return firstCharacters(Platform.constants.Model, MAX_LENGTH);
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
