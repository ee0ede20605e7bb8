import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { useUnreadRecipients } from '../../services/notices';
import { joinDetails } from '../../utils/text';

export function UnreadRecipientsScreen({ route }: StaticScreenProps<{ noticeId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useUnreadRecipients(route.params.noticeId);
  return (
    <ScreenLayout title={t('notices.unreadRecipients')}>
      <QueryList
        query={query}
        items={query.data}
        getKey={user => user.id}
        renderItem={({ name, role, accountNo, classNames }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={role === 'student' ? joinDetails(accountNo, ...classNames) : t(`common.roles.${role}`)}
          />
        )}
        empty={{ icon: 'checkmark-done', tone: 'green', title: t('notices.allRead') }}
      />
    </ScreenLayout>
  );
}
