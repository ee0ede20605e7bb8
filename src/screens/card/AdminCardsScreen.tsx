import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MerchantTotalsSheet } from '../../components/card/MerchantTotalsSheet';
import {
  getNoMatchesStatus,
  ListGroup,
  ListRow,
  QueryList,
  ScreenLayout,
  SearchField,
} from '../../components/common';
import { UserRow } from '../../components/users/UserRow';
import { useAdminUsers } from '../../services/adminUsers';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

export function AdminCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const query = useAdminUsers({ search: useDebouncedValue(searchText.trim()) });

  const header = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('card.office.search')} />
      {searchText === '' && (
        <ListGroup>
          <ListRow
            icon="stats-chart"
            tone="green"
            title={t('card.office.exportTotals')}
            subtitle={t('card.office.exportSubtitle')}
            onPress={() => setIsExporting(true)}
          />
        </ListGroup>
      )}
    </>
  );

  return (
    <ScreenLayout title={t('card.office.title')}>
      <QueryList
        query={query}
        items={query.data}
        header={header}
        empty={getNoMatchesStatus()}
        getKey={user => user.id}
        getSectionTitle={() => t('card.office.people')}
        renderItem={user => (
          <UserRow user={user} onPress={() => navigation.navigate('CardHolder', { userId: user.id })} />
        )}
      />
      {isExporting && <MerchantTotalsSheet onClose={() => setIsExporting(false)} />}
    </ScreenLayout>
  );
}
