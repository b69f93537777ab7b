import type { ComponentType, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import * as Gestures from 'react-native-gesture-handler';
import * as Keyboard from 'react-native-keyboard-controller';

// Typed by their props alone, which is all that the web's plain views can promise.
export const GestureHandlerRootView: ComponentType<ViewProps> = Gestures.GestureHandlerRootView;
export const KeyboardProvider: ComponentType<{ children: ReactNode }> = Keyboard.KeyboardProvider;
export const KeyboardAvoidingView: ComponentType<Keyboard.KeyboardAvoidingViewProps> =
  Keyboard.KeyboardAvoidingView;
export const KeyboardAwareScrollView: ComponentType<Keyboard.KeyboardAwareScrollViewProps> =
  Keyboard.KeyboardAwareScrollView;
export const KeyboardStickyView: ComponentType<Keyboard.KeyboardStickyViewProps> =
  Keyboard.KeyboardStickyView;
