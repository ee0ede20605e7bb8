import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../services/api/errors';
import type { Schema } from '../../types/api';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { useFormatters } from '../../utils/useFormatters';
import { ResultView, StatusView, type IconName } from '../common';

export function CheckInSuccess({ result }: { result: Schema<'ScanResult'> }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (result.kind === 'dorm') {
    const details = { building: result.buildingName, time: formatTime(result.checkedInAt) };
    return (
      <ResultView
        icon="moon"
        title={t('terminals.checkIn.dormCheckedIn')}
        message={t('terminals.checkIn.dormMessage', details)}
      />
    );
  }
  const details = { room: result.roomName, time: formatTime(result.endsAt) };
  return (
    <ResultView
      icon={result.isDoorUnlocked ? 'lock-open' : 'checkmark'}
      title={result.isDoorUnlocked ? t('terminals.checkIn.doorUnlocked') : t('terminals.checkIn.checkedIn')}
      message={t(`terminals.checkIn.roomMessage.${result.roomKind}`, details)}
    />
  );
}

const FAILURE_ICONS = {
  unavailable: 'hardware-chip',
  expired: 'timer',
  wrongRoom: 'navigate',
  wrongBuilding: 'navigate',
  noBooking: 'calendar',
  tooEarly: 'time',
  closed: 'time',
  unknownTerminal: 'help-circle',
  other: 'alert-circle',
} satisfies Record<string, IconName>;

const FAILURES: Partial<Record<Schema<'ErrorCode'>, keyof typeof FAILURE_ICONS>> = {
  TERMINAL_UNAVAILABLE: 'unavailable',
  CHECK_IN_CODE_EXPIRED: 'expired',
  BOOKING_WRONG_ROOM: 'wrongRoom',
  DORM_WRONG_BUILDING: 'wrongBuilding',
  BOOKING_REQUIRED: 'noBooking',
  BOOKING_CHECK_IN_NOT_OPEN: 'tooEarly',
  BOOKING_CHECK_IN_CLOSED: 'closed',
  DORM_CHECK_IN_CLOSED: 'closed',
  NOT_FOUND: 'unknownTerminal',
};

export function CheckInFailure({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const errorCode = getErrorCode(error);
  const failure = (errorCode && FAILURES[errorCode]) ?? 'other';
  const hasOwnMessage = failure === 'unavailable' || failure === 'unknownTerminal';
  return (
    <StatusView
      icon={FAILURE_ICONS[failure]}
      tone="amber"
      title={t(`terminals.checkIn.failures.${failure}`)}
      message={hasOwnMessage ? t(`terminals.checkIn.failureMessages.${failure}`) : getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
