import { createNavigationContainerRef } from '@react-navigation/native';

/** For code that is rendered outside the navigator. */
export const navigationRef = createNavigationContainerRef();
