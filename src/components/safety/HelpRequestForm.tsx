import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../services/account';
import { MAX_HELP_NOTE_LENGTH, useSendHelpRequest, type HelpRequest } from '../../services/helpRequests';
import { selectIsOnline, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import {
  Banner,
  Button,
  Column,
  ConfirmSheet,
  ErrorBanner,
  ScreenContent,
  ScreenLayout,
  Text,
  TextField,
} from '../common';
import { EmergencyCallButton, EmergencyCallCard } from './EmergencyCall';
import { HoldButton } from './HoldButton';

/** `resolution` is that of the user's previous request, when staff closed it recently. */
export function HelpRequestForm({ resolution }: Partial<Pick<HelpRequest, 'resolution'>>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { role } = useAccount().user;
  const isOnline = useAppSelector(selectIsOnline);
  const sendHelpRequest = useSendHelpRequest();
  const [note, setNote] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const leadsWithCall = !isOnline || sendHelpRequest.error !== null;

  const submitRequest = (): void => {
    setIsConfirming(false);
    sendHelpRequest.submit({ note: note.trim() || undefined });
  };

  return (
    <ScreenLayout
      title={t('safety.help.title')}
      footer={!leadsWithCall && <EmergencyCallButton variant="secondary" />}
    >
      <ScreenContent>
        {leadsWithCall && <EmergencyCallCard reason={sendHelpRequest.error ? 'failed' : 'offline'} />}
        <ErrorBanner error={sendHelpRequest.error} />
        {resolution && (
          <Banner
            tone="green"
            icon="checkmark-circle-outline"
            message={t('safety.help.resolved', {
              name: resolution.userName,
              time: formatTime(resolution.at),
            })}
          />
        )}
        <Column gap="lg" justify="center" style={styles.center}>
          <HoldButton
            isPending={sendHelpRequest.isPending}
            onHoldComplete={submitRequest}
            onActivate={() => setIsConfirming(true)}
          />
          <Column gap="none">
            <Text color="muted" centered>
              {role === 'student' ? t('safety.help.studentRecipients') : t('safety.help.staffRecipients')}
            </Text>
            <Button
              variant="link"
              label={t('safety.help.sendWithoutHolding')}
              onPress={() => setIsConfirming(true)}
            />
          </Column>
        </Column>
        <TextField
          label={t('safety.help.optionalNoteLabel')}
          placeholder={t('safety.help.notePlaceholder')}
          hint={t('safety.help.positionHint')}
          maxLength={MAX_HELP_NOTE_LENGTH}
          returnKeyType="done"
          value={note}
          onChangeText={setNote}
        />
      </ScreenContent>
      {isConfirming && (
        <ConfirmSheet
          title={t('safety.help.confirmTitle')}
          message={t('safety.help.confirmMessage')}
          confirmLabel={t('safety.help.confirm')}
          isDestructive
          onConfirm={submitRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ center: { flexGrow: 1, paddingTop: spacing.sm } });
