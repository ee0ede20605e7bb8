import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { RequestCard } from '../../components/oa/RequestCard';
import { useAccount } from '../../services/account';
import { useOaRequests } from '../../services/oa';

export function OaRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const query = useOaRequests();

  return (
    <ScreenLayout
      title={t('oa.myRequests')}
      footer={
        <Button icon="add" label={t('oa.newRequest')} onPress={() => navigation.navigate('NewOaRequest')} />
      }
    >
      <QueryList
        variant="cards"
        query={query}
        items={query.data}
        header={
          role !== 'student' && (
            <ListGroup>
              <ListRow
                icon="walk"
                tone="blue"
                title={t('oa.leavesToday')}
                onPress={() => navigation.navigate('LeavesToday')}
              />
            </ListGroup>
          )
        }
        empty={{
          icon: 'document-text',
          tone: 'orange',
          title: t('oa.noRequests'),
          message: t('oa.noRequestsMessage'),
        }}
        getKey={request => request.id}
        renderItem={request => <RequestCard request={request} />}
      />
    </ScreenLayout>
  );
}
