import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import { useTheme } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { useIsAppActive } from '../../utils/useIsAppActive';
import { Banner, Icon, ListGroup, ListRow, SwitchRow } from '../common';

const DEFAULT_REMINDER_MINUTE = 7 * 60 + 30;

function ReminderTimeRow({
  minuteOfDay,
  onChange,
}: {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimeField } = useDevice();
  const { isDark } = useTheme();
  const { getSchoolDate, getSchoolInstant, getUtcOffsetMinutes, formatPattern, formatTime } = useFormatters();
  const time = getSchoolInstant(getSchoolDate(), minuteOfDay);
  return (
    <DateTimeField
      mode="time"
      value={time}
      minuteInterval={5}
      utcOffsetMinutes={getUtcOffsetMinutes(time)}
      locale={i18n.language}
      colorScheme={isDark ? 'dark' : 'light'}
      accessibilityLabel={t('health.reminderTime')}
      accessibilityValue={formatTime(time)}
      onChange={value => onChange(Number(formatPattern(value, 'H')) * 60 + Number(formatPattern(value, 'm')))}
    >
      <ListRow
        title={t('health.reminderTime')}
        value={formatTime(time)}
        trailing={<Icon name="chevron-down" size={17} color="muted" />}
      />
    </DateTimeField>
  );
}

export function HealthReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, links } = useDevice();
  const isAppActive = useIsAppActive();
  const reminderMinute = useAppSelector(state => state.preferences.healthReminderMinute);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isEnabled = reminderMinute !== null;

  useEffect(() => {
    if (isEnabled && isAppActive)
      void notifications.permission.getStatus().then(status => setIsPermissionDenied(status !== 'granted'));
  }, [isEnabled, isAppActive, notifications]);

  const setReminderMinute = (healthReminderMinute: number | null): void => {
    dispatch(updatePreferences({ healthReminderMinute }));
  };
  const setEnabled = async (nextIsEnabled: boolean): Promise<void> => {
    if (nextIsEnabled) await notifications.permission.request();
    setReminderMinute(nextIsEnabled ? DEFAULT_REMINDER_MINUTE : null);
  };

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="alarm"
          tone="red"
          title={t('health.dailyReminder')}
          subtitle={t('health.dailyReminderHint')}
          value={isEnabled}
          onChange={setEnabled}
        />
        {isEnabled && <ReminderTimeRow minuteOfDay={reminderMinute} onChange={setReminderMinute} />}
      </ListGroup>
      {isEnabled && isPermissionDenied && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          message={t('health.remindersBlocked')}
          onPress={links.openSettings}
        />
      )}
    </>
  );
}
