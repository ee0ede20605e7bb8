import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedNotices, useSentNotices } from '../../services/notices';
import type { PagedQuery } from '../../services/query/usePagedQuery';
import { useFormatters } from '../../utils/useFormatters';
import { getNoMatchesStatus, QueryList, type StatusViewProps } from '../common';
import { NoticeCard, type NoticeListItem } from './NoticeCard';

interface NoticeListProps {
  query: PagedQuery<NoticeListItem>;
  search: string;
  /** Shown when the list is empty without a search. */
  empty: StatusViewProps;
}

function NoticeList({ query, search, empty }: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const { getSchoolDate } = useFormatters();
  return (
    <QueryList
      variant="cards"
      query={query}
      items={query.data}
      getKey={notice => notice.id}
      getSectionTitle={notice =>
        getSchoolDate(notice.createdAt) === getSchoolDate() ? t('common.today') : t('notices.earlier')
      }
      renderItem={notice => <NoticeCard notice={notice} />}
      empty={search ? getNoMatchesStatus() : empty}
    />
  );
}

export function ReceivedNoticeList({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReceivedNotices(search);
  return (
    <NoticeList
      query={query}
      search={search}
      empty={{
        icon: 'megaphone',
        tone: 'blue',
        title: t('notices.noneReceived'),
        message: t('notices.noneReceivedMessage'),
      }}
    />
  );
}

export function SentNoticeList({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSentNotices(search);
  const action = { label: t('notices.compose'), onPress: () => navigation.navigate('ComposeNotice') };
  return (
    <NoticeList
      query={query}
      search={search}
      empty={{
        icon: 'paper-plane',
        tone: 'blue',
        title: t('notices.noneSent'),
        message: t('notices.noneSentMessage'),
        action,
      }}
    />
  );
}
