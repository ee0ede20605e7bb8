import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: feedback => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
};
