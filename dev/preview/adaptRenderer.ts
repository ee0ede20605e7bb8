// Adds the members of React Native's API that libraries read and react-native-web lacks.
import { Platform, TextInput } from 'react-native';

// gifted-charts reads this version, and from 0.87 on draws its gradients with CSS.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
