import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { useLeavesToday } from '../../services/oa';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

export function LeavesTodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const query = useLeavesToday();

  return (
    <ScreenLayout title={t('oa.leavesToday')}>
      <QueryList
        query={query}
        items={query.data}
        empty={{ icon: 'people', tone: 'blue', title: t('oa.noLeaves'), message: t('oa.noLeavesMessage') }}
        getKey={leave => leave.id}
        renderItem={({ student, startsAt, endsAt }) => (
          <ListRow
            leading={<Avatar name={student.name} />}
            title={joinDetails(student.name, student.classNames[0])}
            subtitle={formatPeriod(startsAt, endsAt)}
          />
        )}
      />
    </ScreenLayout>
  );
}
