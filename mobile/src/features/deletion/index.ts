export { DeleteAccountScreen } from './DeleteAccountScreen';
export { RestoreScreen } from './RestoreScreen';
