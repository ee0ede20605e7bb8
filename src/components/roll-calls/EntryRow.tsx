import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RollCallEntry } from '../../services/rollCalls';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Badge, IconButton, ListRow, Row } from '../common';
import { STATUS_TONES } from './rollCallText';

function useEntrySubtitle(entry: RollCallEntry): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { status, statusChangedAt, markedByName, answer, receivedAt, classNames } = entry;
  const time = statusChangedAt && formatTime(statusChangedAt);
  if (status === 'onLeave') return joinDetails(classNames[0], entry.accountNo);
  if (status === 'unaccounted') {
    return joinDetails(
      classNames[0],
      receivedAt ? t('safety.rollCall.noAnswer') : t('safety.rollCall.notReceived'),
    );
  }
  return joinDetails(
    classNames[0],
    markedByName
      ? t('safety.rollCall.markedBy', { name: markedByName, time })
      : t('safety.rollCall.selfReported', { time }),
    status === 'needsHelp' && answer === 'safe' && t('safety.rollCall.answeredSafe'),
  );
}

interface EntryRowProps {
  entry: RollCallEntry;
  canMark: boolean;
  /** False in a list of one status, which leaves the width to the name. */
  showsStatus: boolean;
  /** The student whose mark is being saved. */
  pendingUserId: string | undefined;
  onMarkSafe(): void;
  onPress(): void;
}

export function EntryRow({
  entry,
  canMark,
  showsStatus,
  pendingUserId,
  onMarkSafe,
  onPress,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useEntrySubtitle(entry);
  const { userId, name, status } = entry;
  const hasQuickMark = canMark && status === 'unaccounted';

  const actions = (
    <Row gap="none">
      {entry.canLocate && (
        <IconButton
          icon="location-outline"
          color="blue"
          label={t('safety.rollCall.locate', { name })}
          onPress={() => navigation.navigate('LocateResult', { userId, reason: 'emergency' })}
        />
      )}
      {hasQuickMark && (
        <IconButton
          icon="checkmark-circle-outline"
          color="green"
          label={t('safety.rollCall.markSafe', { name })}
          isPending={pendingUserId === userId}
          disabled={pendingUserId !== undefined}
          onPress={onMarkSafe}
        />
      )}
    </Row>
  );

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={
        showsStatus &&
        !hasQuickMark && <Badge tone={STATUS_TONES[status]} label={t(`safety.rollCall.statuses.${status}`)} />
      }
      action={(entry.canLocate || hasQuickMark) && actions}
      onPress={canMark ? onPress : undefined}
    />
  );
}
