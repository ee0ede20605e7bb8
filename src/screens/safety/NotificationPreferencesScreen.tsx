import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  ScreenContent,
  ScreenLayout,
  SectionHeader,
  showToast,
  SwitchRow,
  Text,
} from '../../components/common';
import { CATEGORY_APPEARANCE } from '../../components/safety/categoryAppearance';
import { useAccount } from '../../services/account';
import { useNotificationPermission, useSendTestNotification } from '../../services/notifications';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '../../services/push/content';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';

/** Dorm managers have no bookings and no chats. */
const CATEGORIES_WITHOUT_DORM_MANAGERS: NotificationCategory[] = ['bookings', 'messages'];

function PermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { status, enableNotifications } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Card>
      <Row>
        <IconTile icon="notifications-off" tone="amber" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t('notifications.blockedTitle')}</Text>
          <Text variant="caption" color="muted">
            {t('notifications.blockedMessage')}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        label={status === 'denied' ? t('common.openSettings') : t('notifications.allow')}
        onPress={enableNotifications}
      />
    </Card>
  );
}

export function NotificationPreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useAccount().user;
  const mutedCategories = useAppSelector(state => state.preferences.mutedCategories);
  const sendTest = useSendTestNotification();
  const mutableCategories = NOTIFICATION_CATEGORIES.filter(
    category =>
      category !== 'safety' &&
      !(role === 'dormManager' && CATEGORIES_WITHOUT_DORM_MANAGERS.includes(category)),
  );

  const getRowProps = (category: NotificationCategory) => ({
    ...CATEGORY_APPEARANCE[category],
    title: t(`notifications.categories.${category}.name`),
    subtitle: t(`notifications.categories.${category}.description`),
  });
  const setEnabled = (category: NotificationCategory, isEnabled: boolean): void => {
    const others = mutedCategories.filter(muted => muted !== category);
    dispatch(updatePreferences({ mutedCategories: isEnabled ? others : [...others, category] }));
  };

  return (
    <ScreenLayout title={t('notifications.settings')}>
      <ScreenContent>
        <PermissionCard />
        <ListGroup>
          <ListRow
            {...getRowProps('safety')}
            trailing={<Badge tone="green" label={t('notifications.alwaysOn')} />}
          />
        </ListGroup>
        <SectionHeader title={t('notifications.notifyMe')} />
        <ListGroup>
          {mutableCategories.map(category => (
            <SwitchRow
              key={category}
              {...getRowProps(category)}
              value={!mutedCategories.includes(category)}
              onChange={isEnabled => setEnabled(category, isEnabled)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="muted">
          {t('notifications.mutedHint')}
        </Text>
        <Banner tone="blue" icon="time-outline" message={t('notifications.closedAppHint')} />
        <ErrorBanner error={sendTest.error} />
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={t('notifications.sendTest')}
          isPending={sendTest.isPending}
          onPress={() =>
            sendTest.submit(undefined, { onSuccess: () => showToast(t('notifications.testSent')) })
          }
        />
      </ScreenContent>
    </ScreenLayout>
  );
}
