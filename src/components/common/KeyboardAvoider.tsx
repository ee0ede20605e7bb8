import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from 'react-native';
import { useKeyboardHeight } from '../../utils/useKeyboardHeight';

/**
 * Pads its content above the keyboard. Android reports a hidden keyboard's `screenY` without the system bars,
 * which leaves padding in an edge-to-edge window, so there it is enabled only while the keyboard is visible.
 */
export function KeyboardAvoider(
  props: Pick<KeyboardAvoidingViewProps, 'children' | 'style' | 'keyboardVerticalOffset'>,
): ReactElement {
  const isEnabled = useKeyboardHeight() > 0 || Platform.OS !== 'android';
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isEnabled} />;
}
