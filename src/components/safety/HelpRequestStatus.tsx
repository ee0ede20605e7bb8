import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import {
  MAX_HELP_NOTE_LENGTH,
  usePositionAttachment,
  useUpdateHelpNote,
  useWithdrawHelpRequest,
  type HelpRequest,
} from '../../services/helpRequests';
import { selectIsOnline, useAppSelector } from '../../store';
import { useTheme } from '../../theme';
import { useFormatters, useNow } from '../../utils/useFormatters';
import {
  Button,
  ConfirmSheet,
  Icon,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenLayout,
  showToast,
  StatusView,
  type QueryResult,
} from '../common';
import { EmergencyCallButton, EmergencyCallCard } from './EmergencyCall';
import { NoteSheet } from './NoteSheet';

function ProgressView({ helpRequest }: { helpRequest: HelpRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { acknowledgement, recipientCount, sentAt } = helpRequest;
  if (acknowledgement) {
    return (
      <StatusView
        icon="shield-checkmark"
        tone="green"
        title={t('safety.help.seenTitle', { name: acknowledgement.userName })}
        message={t('safety.help.seenMessage', { time: formatTime(acknowledgement.at) })}
      />
    );
  }
  return (
    <StatusView
      icon="radio"
      tone="amber"
      title={t('safety.help.sentTitle')}
      message={
        recipientCount > 0
          ? t('safety.help.sentMessage', { count: recipientCount, time: formatTime(sentAt) })
          : t('safety.help.noRecipients')
      }
    />
  );
}

function PositionRow({ helpRequest }: { helpRequest: HelpRequest }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const palette = useTheme();
  const { status, retryAttachment } = usePositionAttachment(helpRequest);
  const stateProps = {
    locating: { trailing: <ActivityIndicator color={palette.mutedText} /> },
    attached: { trailing: <Icon name="checkmark-circle" size={22} color="green" /> },
    denied: { onPress: links.openSettings },
    unavailable: { onPress: retryAttachment },
  };
  return (
    <ListRow
      icon="location"
      tone="blue"
      title={t(`safety.help.position.${status}.title`)}
      subtitle={t(`safety.help.position.${status}.subtitle`)}
      {...stateProps[status]}
    />
  );
}

interface HelpRequestStatusProps {
  helpRequest: HelpRequest;
  query: QueryResult<unknown>;
}

export function HelpRequestStatus({ helpRequest, query }: HelpRequestStatusProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const isOnline = useAppSelector(selectIsOnline);
  const updateNote = useUpdateHelpNote(helpRequest.id);
  const withdrawRequest = useWithdrawHelpRequest(helpRequest.id);
  const [openSheet, setOpenSheet] = useState<'note' | 'withdraw' | null>(null);
  const [note, setNote] = useState(helpRequest.note ?? '');
  const closeSheet = (): void => setOpenSheet(null);
  const isOverdue = !helpRequest.acknowledgement && now >= Date.parse(helpRequest.callSuggestedAt);
  const leadsWithCall = isOverdue || !isOnline;

  return (
    <ScreenLayout
      title={t('safety.help.title')}
      footer={!leadsWithCall && <EmergencyCallButton variant="danger" />}
    >
      <QueryContent
        query={query}
        header={leadsWithCall && <EmergencyCallCard reason={isOnline ? 'unseen' : 'offline'} />}
      >
        {() => (
          <>
            <ProgressView helpRequest={helpRequest} />
            <ListGroup>
              <ListRow
                icon="chatbox-ellipses"
                tone="violet"
                title={helpRequest.note ?? t('safety.help.addNote')}
                subtitle={t('safety.help.noteAudience')}
                onPress={() => setOpenSheet('note')}
              />
              <PositionRow helpRequest={helpRequest} />
            </ListGroup>
            {helpRequest.canWithdraw && (
              <Button
                compact
                variant="secondary"
                label={t('safety.help.withdraw')}
                onPress={() => setOpenSheet('withdraw')}
              />
            )}
          </>
        )}
      </QueryContent>
      {openSheet === 'note' && (
        <NoteSheet
          title={t('safety.help.addNote')}
          label={t('safety.help.noteLabel')}
          submitLabel={t('safety.help.sendNote')}
          maxLength={MAX_HELP_NOTE_LENGTH}
          note={note}
          onChangeNote={setNote}
          mutation={updateNote}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'withdraw' && (
        <ConfirmSheet
          title={t('safety.help.withdrawTitle')}
          message={t('safety.help.withdrawMessage')}
          confirmLabel={t('safety.help.withdrawConfirm')}
          cancelLabel={t('safety.help.keep')}
          isDestructive
          mutation={withdrawRequest}
          onConfirm={() =>
            withdrawRequest.submit(undefined, { onSuccess: () => showToast(t('safety.help.withdrawn')) })
          }
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
