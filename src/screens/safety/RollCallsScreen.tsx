import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { getRollCallScope, getRollCallTitle } from '../../components/roll-calls/rollCallText';
import { useAccount } from '../../services/account';
import { useRollCalls, type RollCall } from '../../services/rollCalls';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function RollCallRow({ rollCall }: { rollCall: RollCall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isEmergency = rollCall.kind === 'emergency';
  return (
    <ListRow
      icon={isEmergency ? 'warning' : 'megaphone'}
      tone={isEmergency ? 'red' : 'blue'}
      title={getRollCallTitle(rollCall)}
      subtitle={joinDetails(getRollCallScope(rollCall), formatDateTime(rollCall.startedAt))}
      trailing={!rollCall.endedAt && <Badge tone="red" label={t('safety.rollCall.inProgress')} />}
      onPress={() => navigation.navigate('RollCallDetail', { rollCallId: rollCall.id })}
    />
  );
}

export function RollCallsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useAccount().user.role === 'admin';
  const query = useRollCalls();
  return (
    <ScreenLayout
      title={t('safety.rollCall.listTitle')}
      footer={
        isAdmin && (
          <Button
            variant="danger"
            icon="megaphone"
            label={t('safety.rollCall.startNew')}
            onPress={() => navigation.navigate('RollCallForm')}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={query.data}
        getKey={rollCall => rollCall.id}
        getSectionTitle={({ endedAt }) => (endedAt ? t('safety.rollCall.reports') : t('safety.rollCall.now'))}
        renderItem={rollCall => <RollCallRow rollCall={rollCall} />}
        empty={{
          icon: 'people',
          tone: 'red',
          title: t('safety.rollCall.emptyTitle'),
          message: isAdmin ? t('safety.rollCall.emptyForAdmin') : t('safety.rollCall.emptyForStaff'),
        }}
      />
    </ScreenLayout>
  );
}
