import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '../../components/alerts/AlertCard';
import { IconButton, QueryList, ScreenLayout, SegmentedControl } from '../../components/common';
import { useAlerts, useAlertSummary, type Alert } from '../../services/alerts';
import { useNow } from '../../utils/useFormatters';

const STATUSES: Alert['status'][] = ['open', 'acknowledged', 'resolved'];

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<Alert['status']>('open');
  const query = useAlerts(status);
  const summary = useAlertSummary().data;
  const counts = { open: summary?.openCount, acknowledged: summary?.acknowledgedCount, resolved: undefined };
  const options = STATUSES.map(value => ({
    value,
    label: `${t(`alerts.tabs.${value}`)} ${counts[value] || ''}`.trim(),
  }));
  // Keeps "12 min ago" current.
  useNow();

  return (
    <ScreenLayout
      title={t('alerts.title')}
      actions={
        <IconButton
          icon="people-outline"
          label={t('safety.rollCall.listTitle')}
          onPress={() => navigation.navigate('RollCalls')}
        />
      }
    >
      <QueryList
        variant="cards"
        query={query}
        items={query.data}
        getKey={alert => alert.id}
        renderItem={alert => <AlertCard alert={alert} />}
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        empty={{
          icon: 'shield-checkmark',
          tone: 'green',
          title: t(`alerts.empty.${status}.title`),
          message: t(`alerts.empty.${status}.message`),
        }}
      />
    </ScreenLayout>
  );
}
