import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkEntry, type RollCallEntry } from '../../services/rollCalls';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Badge, Column, ErrorBanner, IconButton, ListRow, OptionSheet, Row } from '../common';
import { STATUS_TONES } from './rollCallText';

const MARKS = ['safe', 'needsHelp', 'unaccounted'] as const;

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
  rollCallId: string;
  entry: RollCallEntry;
  canMark: boolean;
}

export function EntryRow({ rollCallId, entry, canMark }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markEntry = useMarkEntry(rollCallId, entry.userId);
  const subtitle = useEntrySubtitle(entry);
  const { userId, name, status } = entry;
  // The status when the sheet opened: a need for help that arrives under the open sheet has not been seen.
  const [sheetStatus, setSheetStatus] = useState<RollCallEntry['status'] | null>(null);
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
          isPending={markEntry.isPending}
          onPress={() => markEntry.submit({ status: 'safe', previousStatus: status })}
        />
      )}
    </Row>
  );

  return (
    <Column gap="none">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={
          !hasQuickMark && (
            <Badge tone={STATUS_TONES[status]} label={t(`safety.rollCall.statuses.${status}`)} />
          )
        }
        action={(entry.canLocate || hasQuickMark) && actions}
        onPress={canMark ? () => setSheetStatus(status) : undefined}
      />
      <ErrorBanner error={markEntry.error} />
      {sheetStatus && (
        <OptionSheet
          title={t('safety.rollCall.markTitle', { name })}
          options={MARKS.map(value => ({ value, label: t(`safety.rollCall.statuses.${value}`) }))}
          value={sheetStatus === 'onLeave' ? null : sheetStatus}
          onChange={mark => markEntry.submit({ status: mark, previousStatus: sheetStatus })}
          onClose={() => setSheetStatus(null)}
        />
      )}
    </Column>
  );
}
