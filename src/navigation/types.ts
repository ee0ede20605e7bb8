import type { Schema } from '../types/api';

type ParamList = ReactNavigation.RootParamList;

/** A screen with its params. `useOpenScreen` opens it. */
export type ScreenTarget = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

export type NotificationTargets = Partial<
  Record<
    Schema<'NotificationKind'>,
    (subjectId: string, params: Schema<'Notification'>['params']) => ScreenTarget
  >
>;
