export { BlockedScreen } from './me/BlockedScreen';
export { DevicesScreen } from './me/DevicesScreen';
export { MeScreen } from './me/MeScreen';
export { PreferencesScreen } from './me/PreferencesScreen';
export { isReturnAddress } from './signIn/returnAddress';
export { ReturnScreen } from './signIn/ReturnScreen';
export { SignInScreen } from './signIn/SignInScreen';
