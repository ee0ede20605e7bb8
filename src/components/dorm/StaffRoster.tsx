import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useDormBuildings } from '../../services/dorm';
import { useClasses } from '../../services/users';
import { Chip, ListGroup, ListRow, QueryContent, ScreenLayout, StatusView } from '../common';
import { Roster } from './Roster';

export type RosterParams = {
  buildingId?: string;
  date?: string;
};

function ClassRoster({ initialParams }: { initialParams: RosterParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classes = useClasses().data ?? [];
  const [date, setDate] = useState(initialParams.date);
  const [classId, setClassId] = useState<string>();
  const options = classes.length > 1 ? [{ id: undefined, name: t('dorm.allClasses') }, ...classes] : [];

  return (
    <Roster
      scope={{ date, classId }}
      onDateChange={setDate}
      scopeChips={options.map(({ id, name }) => (
        <Chip key={name} label={name} isSelected={id === classId} onPress={() => setClassId(id)} />
      ))}
    >
      <ListGroup>
        <ListRow
          icon="walk"
          tone="blue"
          title={t('oa.leavesToday')}
          onPress={() => navigation.navigate('LeavesToday')}
        />
      </ListGroup>
    </Roster>
  );
}

function BuildingRoster({ initialParams }: { initialParams: RosterParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useAccount().user.role === 'admin';
  const query = useDormBuildings();
  const [date, setDate] = useState(initialParams.date);
  const [buildingId, setBuildingId] = useState(initialParams.buildingId);
  const buildings = query.data?.items ?? [];
  const building = buildings.find(({ id }) => id === buildingId) ?? buildings[0];

  if (!building) {
    const addAction = {
      label: t('dorm.admin.addBuilding'),
      onPress: () => navigation.navigate('DormBuildingForm', {}),
    };
    return (
      <ScreenLayout title={t('dorm.roster')}>
        <QueryContent query={query}>
          {() => (
            <StatusView
              icon="business"
              tone="amber"
              title={t('dorm.noBuildings')}
              message={isAdmin ? t('dorm.admin.noBuildingsMessage') : t('dorm.noBuildingsMessage')}
              action={isAdmin ? addAction : undefined}
            />
          )}
        </QueryContent>
      </ScreenLayout>
    );
  }
  return (
    <Roster
      scope={{ date, buildingId: building.id }}
      building={building}
      onDateChange={setDate}
      scopeChips={buildings.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === building.id} onPress={() => setBuildingId(id)} />
      ))}
    />
  );
}

/** A teacher's roster is by class. A dorm manager's or administrator's is by building. */
export function StaffRoster({ initialParams = {} }: { initialParams?: RosterParams }): ReactElement {
  const isTeacher = useAccount().user.role === 'teacher';
  return isTeacher ? (
    <ClassRoster initialParams={initialParams} />
  ) : (
    <BuildingRoster initialParams={initialParams} />
  );
}
