import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ErrorBanner,
  IconButton,
  QueryList,
  ScreenLayout,
  SegmentedControl,
} from '../../components/common';
import { InboxRow } from '../../components/safety/InboxRow';
import { useOpenNotification } from '../../components/safety/useOpenNotification';
import {
  useInbox,
  useMarkAllNotificationsRead,
  useNotificationPermission,
  useUnreadNotificationCount,
  type InboxFilter,
} from '../../services/notifications';
import { useFormatters } from '../../utils/useFormatters';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const query = useInbox(filter);
  const unreadCount = useUnreadNotificationCount() ?? 0;
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const permission = useNotificationPermission();
  const unreadLabel = `${t('notifications.unread')}${unreadCount > 0 ? ` ${unreadCount}` : ''}`;

  return (
    <ScreenLayout
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          disabled={unreadCount === 0}
          isPending={markAllRead.isPending}
          onPress={markAllRead.submit}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        getKey={item => item.id}
        getSectionTitle={item => formatDay(item.createdAt)}
        renderItem={item => <InboxRow item={item} onPress={() => openNotification(item)} />}
        header={
          <>
            {permission.status === 'denied' && (
              <Banner
                tone="amber"
                icon="notifications-off-outline"
                message={t('notifications.blockedShort')}
                onPress={permission.enableNotifications}
              />
            )}
            <SegmentedControl<InboxFilter>
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: t('notifications.all') },
                { value: 'unread', label: unreadLabel },
              ]}
            />
            <ErrorBanner error={markAllRead.error} />
          </>
        }
        empty={{
          icon: filter === 'all' ? 'notifications' : 'checkmark-done',
          tone: filter === 'all' ? 'blue' : 'green',
          title: t(`notifications.empty.${filter}.title`),
          message: t(`notifications.empty.${filter}.message`),
          action: {
            label: t('notifications.settings'),
            variant: 'secondary',
            onPress: () => navigation.navigate('NotificationPreferences'),
          },
        }}
      />
    </ScreenLayout>
  );
}
