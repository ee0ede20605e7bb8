import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertDetails } from '../../components/alerts/AlertDetails';
import { AlertLinks } from '../../components/alerts/AlertLinks';
import { ALERT_APPEARANCE, getAlertSubtitle, getAlertTitle } from '../../components/alerts/alertText';
import { AlertTimeline } from '../../components/alerts/AlertTimeline';
import {
  Badge,
  Button,
  ErrorBanner,
  getVisibleData,
  GradientCard,
  Icon,
  QueryContent,
  Row,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { NoteSheet } from '../../components/safety/NoteSheet';
import { useAcknowledgeAlert, useAlert, useResolveAlert, type Alert } from '../../services/alerts';
import type { GradientName } from '../../theme';
import { useFormatters, useNow } from '../../utils/useFormatters';

const STATUS_GRADIENTS: Record<Alert['status'], GradientName> = {
  open: 'alert',
  acknowledged: 'booking',
  resolved: 'frozen',
};

function AlertHeader({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  // Keeps "12 min ago" current.
  useNow();
  return (
    <GradientCard gradient={STATUS_GRADIENTS[alert.status]}>
      <Row justify="space-between">
        <Row gap="sm" fill>
          <Icon name={ALERT_APPEARANCE[alert.details.kind].icon} size={16} color="inverse" />
          <Text variant="captionStrong" color="inverse">
            {t(`alerts.kinds.${alert.details.kind}`)}
          </Text>
        </Row>
        <Badge tone="inverse" label={t(`alerts.statuses.${alert.status}`)} />
      </Row>
      <Text role="heading" variant="title" color="inverse">
        {getAlertTitle(alert)}
      </Text>
      <Text color="inverse">{getAlertSubtitle(alert, formatters)}</Text>
    </GradientCard>
  );
}

function AlertView({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useAlert(alertId);
  const acknowledgeAlert = useAcknowledgeAlert(alertId);
  const resolveAlert = useResolveAlert(alertId);
  const [isResolving, setIsResolving] = useState(false);
  const [note, setNote] = useState('');
  const alert = getVisibleData(query);

  const footer = alert?.canResolve && (
    <>
      <ErrorBanner error={acknowledgeAlert.error} />
      <Row wrap>
        <Button
          style={styles.action}
          variant={alert.canAcknowledge ? 'secondary' : 'primary'}
          label={t('alerts.resolve')}
          onPress={() => setIsResolving(true)}
        />
        {alert.canAcknowledge && (
          <Button
            style={styles.action}
            label={t('alerts.acknowledge')}
            isPending={acknowledgeAlert.isPending}
            onPress={acknowledgeAlert.submit}
          />
        )}
      </Row>
    </>
  );

  return (
    <ScreenLayout title={t('alerts.detailTitle')} footer={footer}>
      <QueryContent query={query}>
        {loadedAlert => (
          <>
            <AlertHeader alert={loadedAlert} />
            <AlertDetails details={loadedAlert.details} />
            <AlertLinks alert={loadedAlert} />
            <SectionHeader title={t('alerts.history')} />
            <AlertTimeline alert={loadedAlert} />
          </>
        )}
      </QueryContent>
      {isResolving && alert && (
        <NoteSheet
          title={t('alerts.resolveTitle')}
          label={t('alerts.resolveLabel')}
          hint={t('alerts.resolveHint')}
          submitLabel={t('alerts.resolveConfirm')}
          maxLength={alert.maxNoteLength}
          note={note}
          onChangeNote={setNote}
          mutation={resolveAlert}
          onClose={() => setIsResolving(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function AlertDetailScreen({ route }: StaticScreenProps<{ alertId: string }>): ReactElement {
  // The key discards a resolution note when a notification opens another alert on this screen.
  return <AlertView key={route.params.alertId} alertId={route.params.alertId} />;
}

// The buttons stack when a label outgrows half of the row.
const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
