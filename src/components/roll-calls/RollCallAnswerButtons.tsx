import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerRollCall } from '../../services/rollCalls';
import { selectIsOnline, useAppSelector } from '../../store';
import { Banner, Button, ErrorBanner, showToast } from '../common';
import { EmergencyCallButton } from '../safety/EmergencyCall';

interface RollCallAnswerButtonsProps {
  rollCallId: string;
  offersSafe: boolean;
}

export function RollCallAnswerButtons({ rollCallId, offersSafe }: RollCallAnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  // Two mutations, so that a slow "I'm safe" does not block "I need help".
  const reportSafe = useAnswerRollCall(rollCallId, 'safe', () => showToast(t('safety.rollCall.safeSent')));
  const requestHelp = useAnswerRollCall(rollCallId, 'needsHelp', () => navigation.navigate('HelpRequest'));

  if (!isOnline) {
    return (
      <>
        <Banner tone="amber" icon="cloud-offline-outline" message={t('safety.rollCall.offline')} />
        <EmergencyCallButton variant="danger" />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={requestHelp.error ?? reportSafe.error} />
      {requestHelp.error && <EmergencyCallButton variant="secondary" />}
      {offersSafe && (
        <Button
          icon="checkmark-circle"
          label={t('safety.rollCall.imSafe')}
          isPending={reportSafe.isPending}
          onPress={reportSafe.submit}
        />
      )}
      <Button
        variant="danger"
        icon="hand-left"
        label={t('safety.rollCall.iNeedHelp')}
        isPending={requestHelp.isPending}
        onPress={requestHelp.submit}
      />
    </>
  );
}
