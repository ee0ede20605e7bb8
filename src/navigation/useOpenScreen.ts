import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ScreenTarget } from './types';

/** Returns a function that opens a screen chosen from a table. Use `navigation.navigate` for a fixed screen. */
export function useOpenScreen(): (target: ScreenTarget) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
