import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import type { Alert } from '../../services/alerts';
import { joinDetails } from '../../utils/text';
import { Avatar, ListGroup, ListRow } from '../common';

/** Who an alert is about, and the screens from which the caller can act on it. */
export function AlertLinks({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const { id, subjectUser, details, canLocate, hasPosition } = alert;
  return (
    <ListGroup>
      {subjectUser && (
        <ListRow
          leading={<Avatar name={subjectUser.name} />}
          title={subjectUser.name}
          subtitle={joinDetails(
            subjectUser.accountNo,
            subjectUser.role === 'student'
              ? subjectUser.classNames.join(', ')
              : t(`common.roles.${subjectUser.role}`),
          )}
        />
      )}
      {canLocate && hasPosition && (
        <ListRow
          icon="location"
          tone="blue"
          title={t('alerts.revealPosition')}
          subtitle={t('alerts.lookupIsLogged')}
          onPress={() => navigation.navigate('LocateResult', { alertId: id })}
        />
      )}
      {canLocate && !hasPosition && details.kind === 'helpRequest' && subjectUser?.role === 'student' && (
        <ListRow
          icon="location"
          tone="blue"
          title={t('alerts.showLastZone')}
          subtitle={t('alerts.lookupIsLogged')}
          onPress={() =>
            navigation.navigate('LocateResult', { userId: subjectUser.id, reason: 'safetyAlert' })
          }
        />
      )}
      {canLocate && role === 'teacher' && subjectUser && (
        <ListRow
          icon="chatbubble"
          tone="teal"
          title={t('alerts.message', { name: subjectUser.name })}
          onPress={() => navigation.navigate('Chat', { userId: subjectUser.id })}
        />
      )}
      {details.kind === 'dormAbsence' && (
        <ListRow
          icon="bed"
          tone="amber"
          title={t('alerts.openRoster')}
          onPress={() =>
            navigation.navigate('DormRoster', { buildingId: details.buildingId, date: details.date })
          }
        />
      )}
      {details.kind === 'terminalsOffline' && (
        <ListRow
          icon="hardware-chip"
          tone="teal"
          title={t('alerts.openTerminals')}
          onPress={() => navigation.navigate('AdminTerminals')}
        />
      )}
    </ListGroup>
  );
}
