import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  hasUnsavedText?: boolean;
  /** The write that `onConfirm` submits, for its pending state and refusal. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, mutation, onConfirm, onClose, children } =
    props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} hasUnsavedText={props.hasUnsavedText} onClose={onClose}>
      {!!message && <Text color="muted">{message}</Text>}
      {children}
      <ErrorBanner error={mutation?.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

/**
 * Asks before leaving the screen discards typed text. `navigation.replace` always passes; to go back
 * after a save, have `isSaved` return true first, for example from a ref.
 */
export function DiscardGuard({
  hasChanges,
  isSaved,
}: {
  hasChanges: boolean;
  isSaved?(): boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved?.() || data.action.type === 'REPLACE') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
