export { DeleteAccountScreen } from './DeleteAccountScreen';
export { DownloadDataRow } from './DownloadDataRow';
export { RestoreScreen } from './RestoreScreen';
