import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a `ScreenTarget`. */
export function useOpenScreen(): (target: HomeTarget) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
export type HomeTarget = { name: string; params?: object };
