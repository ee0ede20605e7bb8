import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkResidents, type RosterRow } from '../../services/dorm';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import {
  Avatar,
  Banner,
  Button,
  Column,
  ErrorBanner,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  Text,
  TextField,
} from '../common';
import { NightStatusBadge } from './NightStatusBadge';

function EntryRecord({ entry }: { entry: Schema<'DormRosterEntry'> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { at, markedBy, previousStatus, note, leaveEndsAt } = entry;
  if (!at && !previousStatus && !leaveEndsAt) return null;
  return (
    <ListGroup>
      {at && (
        <ListRow
          title={markedBy ? t('dorm.record.markedBy', { name: markedBy.name }) : t('dorm.record.scanned')}
          value={formatDateTime(at)}
        />
      )}
      {leaveEndsAt && <ListRow title={t('dorm.record.leaveEnds')} value={formatDateTime(leaveEndsAt)} />}
      {previousStatus && (
        <ListRow title={t('dorm.record.previousStatus')} value={t(`dorm.statuses.${previousStatus}`)} />
      )}
      {!!note && <ListRow title={t('dorm.record.note')} subtitle={note} />}
    </ListGroup>
  );
}

interface MarkSheetProps {
  night: Schema<'DormRoster'>;
  row: RosterRow;
  onClose(): void;
}

/** One resident's record for the night, with the marks that the user can make. */
export function MarkSheet({ night, row: { room, entry }, onClose }: MarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const markResidents = useMarkResidents();
  const [note, setNote] = useState('');
  const [chosenStatus, setChosenStatus] = useState<'checkedIn' | 'absent' | null>(null);
  const { student, status } = entry;
  const offersPresent = night.canMarkPresent && status !== 'checkedIn';

  function submitMark(nextStatus: 'checkedIn' | 'absent'): void {
    setChosenStatus(nextStatus);
    markResidents.submit(
      { date: night.date, studentIds: [student.id], status: nextStatus, note },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet onClose={onClose}>
      <Row>
        <Avatar name={student.name} size={48} />
        <Column gap="none" fill>
          <Text role="heading" variant="headline">
            {student.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              student.classNames[0],
              t('dorm.room', { name: room.roomName }),
              t('dorm.bed', { bed: entry.bed }),
            )}
          </Text>
        </Column>
        <NightStatusBadge {...entry} />
      </Row>
      <EntryRecord entry={entry} />
      {entry.hasPendingLeave && (
        <Banner tone="amber" icon="time-outline" message={t('dorm.leavePendingMessage')} />
      )}
      {!night.canMarkPresent && !night.isClosed && (
        <Banner
          tone="blue"
          icon="time-outline"
          message={t('dorm.markingOpensAt', { time: formatTime(night.markingOpensAt) })}
        />
      )}
      {(offersPresent || night.canMarkAbsent) && (
        <TextField
          label={t('dorm.noteOptional')}
          value={note}
          onChangeText={setNote}
          maxLength={night.maxNoteLength}
        />
      )}
      <ErrorBanner error={markResidents.error} />
      {offersPresent && (
        <Button
          icon="checkmark"
          label={night.isClosed ? t('dorm.markLateReturn') : t('dorm.markPresent')}
          isPending={markResidents.isPending && chosenStatus === 'checkedIn'}
          onPress={() => submitMark('checkedIn')}
        />
      )}
      {night.canMarkAbsent && (
        <Button
          variant={status === 'absent' ? 'secondary' : 'destructive'}
          label={status === 'absent' ? t('dorm.confirmAbsent') : t('dorm.markAbsent')}
          isPending={markResidents.isPending && chosenStatus === 'absent'}
          onPress={() => submitMark('absent')}
        />
      )}
    </Sheet>
  );
}
