import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkResidents } from '../../services/dorm';
import type { Schema } from '../../types/api';
import { Avatar, ConfirmSheet, ListGroup, ListRow } from '../common';
import { isAttentionNeeded } from './appearance';
import { NightStatusBadge } from './NightStatusBadge';

interface MarkRoomSheetProps {
  date: string;
  room: Schema<'DormRosterRoom'>;
  onClose(): void;
}

/** Marks present everyone in the room who is neither checked in nor on leave. */
export function MarkRoomSheet({ date, room, onClose }: MarkRoomSheetProps): ReactElement {
  const { t } = useTranslation();
  const markResidents = useMarkResidents();
  const entries = room.entries.filter(isAttentionNeeded);
  const studentIds = entries.map(entry => entry.student.id);
  return (
    <ConfirmSheet
      title={t('dorm.markRoomTitle', { name: room.roomName })}
      confirmLabel={t('dorm.markRoomConfirm', { total: entries.length })}
      mutation={markResidents}
      onConfirm={() =>
        markResidents.submit({ date, studentIds, status: 'checkedIn' }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <ListGroup>
        {entries.map(entry => (
          <ListRow
            key={entry.student.id}
            leading={<Avatar name={entry.student.name} size={34} />}
            title={entry.student.name}
            trailing={<NightStatusBadge {...entry} />}
          />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
