import { useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/**
 * Pads its content above the keyboard. Android reports a hidden keyboard's `screenY` without the system bars,
 * which leaves padding in an edge-to-edge window, so there it is enabled only while the keyboard is visible.
 */
export function KeyboardAvoider(
  props: Pick<KeyboardAvoidingViewProps, 'children' | 'style' | 'keyboardVerticalOffset'>,
): ReactElement {
  const isEnabled = useSyncExternalStore(
    subscribeToKeyboard,
    () => Platform.OS !== 'android' || Keyboard.isVisible(),
  );
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isEnabled} />;
}
