import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useNotificationPermission } from '../../services/notifications';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import { useTheme } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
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

/** Says why an enabled reminder cannot appear, and opens the setting that blocks it. */
function BlockedReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, enableNotifications } = useNotificationPermission();
  const isMuted = useAppSelector(state => state.preferences.mutedCategories.includes('health'));
  const appearance = { tone: 'amber', icon: 'notifications-off-outline' } as const;
  if (status !== undefined && status !== 'granted') {
    return <Banner {...appearance} message={t('health.remindersBlocked')} onPress={enableNotifications} />;
  }
  if (!isMuted) return null;
  return (
    <Banner
      {...appearance}
      message={t('health.remindersMuted')}
      onPress={() => navigation.navigate('NotificationPreferences')}
    />
  );
}

export function HealthReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDevice();
  const reminderMinute = useAppSelector(state => state.preferences.healthReminderMinute);
  const isEnabled = reminderMinute !== null;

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
      {isEnabled && <BlockedReminderBanner />}
    </>
  );
}
