import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useClassHealth, useRemindClass } from '../../services/health';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, ErrorBanner, IconButton, ListRow, QueryList, SectionHeader, showToast } from '../common';
import { describeCheckIn, TemperatureBadge } from './checkInDisplay';
import { CompletionCard, useStatusLabel } from './CompletionCard';

function StudentRow({ student }: { student: Schema<'StudentHealth'> }): ReactElement {
  const { id, name, accountNo, status, checkIn } = student;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const canMessage = useAccount().user.role === 'teacher' && (status === 'flagged' || status === 'pending');
  const messageButton = (
    <IconButton
      icon="chatbubble-outline"
      color="blue"
      label={t('health.messageStudent', { name })}
      onPress={() => navigation.navigate('Chat', { userId: id })}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={checkIn ? describeCheckIn(t, checkIn, formatTime(checkIn.updatedAt)) : accountNo}
      trailing={checkIn && <TemperatureBadge checkIn={checkIn} />}
      action={canMessage && messageButton}
    />
  );
}

function PendingSectionHeader({
  title,
  classHealth,
}: {
  title: string;
  classHealth: Schema<'ClassHealth'>;
}): ReactElement {
  const { id, counts, canRemind, remindedAt } = classHealth;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const remindClass = useRemindClass(id);
  const onSuccess = ({ recipientCount }: { recipientCount: number }): void =>
    showToast(t('health.reminded', { count: recipientCount }));
  const remindAction = {
    label: t('health.remindAll', { total: counts.pending }),
    isPending: remindClass.isPending,
    onPress: () => remindClass.submit(undefined, { onSuccess }),
  };
  const reminderStatus = !canRemind && remindedAt && t('health.remindedAt', { time: formatTime(remindedAt) });
  return (
    <>
      <SectionHeader
        title={joinDetails(title, reminderStatus)}
        action={canRemind ? remindAction : undefined}
      />
      <ErrorBanner error={remindClass.error} />
    </>
  );
}

export function ClassRoster({
  classId,
  date,
  header,
}: {
  classId: string;
  date: string;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const isToday = date === useFormatters().getSchoolDate();
  const getStatusLabel = useStatusLabel(isToday);
  const query = useClassHealth(classId, date);
  const classHealth = query.data;

  return (
    <QueryList
      query={query}
      items={classHealth?.students}
      header={
        <>
          {header}
          {!!classHealth?.counts.total && <CompletionCard counts={classHealth.counts} isToday={isToday} />}
        </>
      }
      getKey={student => student.id}
      getSectionTitle={student => getStatusLabel(student.status)}
      renderSectionHeader={({ status }) =>
        status === 'pending' && classHealth ? (
          <PendingSectionHeader title={getStatusLabel(status)} classHealth={classHealth} />
        ) : (
          <SectionHeader title={getStatusLabel(status)} />
        )
      }
      renderItem={student => <StudentRow student={student} />}
      empty={{
        icon: 'people',
        tone: 'red',
        title: t('health.noStudents'),
        message: t('health.noStudentsMessage'),
      }}
    />
  );
}
