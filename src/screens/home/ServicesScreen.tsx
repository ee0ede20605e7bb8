import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, ScreenContent, ScreenLayout } from '../../components/common';

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Services')}>
      <ScreenContent>
        <ListGroup>
          <ListRow
            icon="musical-notes"
            tone="violet"
            title={t('bookings.pianoRooms')}
            onPress={() => navigation.navigate('PianoRooms')}
          />
        </ListGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}
