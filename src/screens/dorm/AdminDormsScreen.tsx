import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryList, ScreenLayout } from '../../components/common';
import { BuildingCard } from '../../components/dorm/admin/BuildingCard';
import { useDormBuildings } from '../../services/dorm';

export function AdminDormsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDormBuildings();
  const addAction = {
    label: t('dorm.admin.addBuilding'),
    onPress: () => navigation.navigate('DormBuildingForm', {}),
  };

  return (
    <ScreenLayout title={t('dorm.admin.title')} actions={<IconButton icon="add" {...addAction} />}>
      <QueryList
        variant="cards"
        query={query}
        items={query.data?.items}
        empty={{
          icon: 'business',
          tone: 'amber',
          title: t('dorm.noBuildings'),
          message: t('dorm.admin.noBuildingsMessage'),
          action: addAction,
        }}
        getKey={building => building.id}
        renderItem={building => (
          <BuildingCard
            building={building}
            onPress={() => navigation.navigate('DormBuilding', { buildingId: building.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
