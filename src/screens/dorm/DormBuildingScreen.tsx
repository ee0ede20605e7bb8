import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Icon,
  ListRow,
  QueryList,
  ScreenLayout,
  SectionHeader,
} from '../../components/common';
import { BedSheet, type BedChange } from '../../components/dorm/admin/BedSheet';
import { BuildingCard } from '../../components/dorm/admin/BuildingCard';
import { AddRoomsSheet, EditRoomSheet } from '../../components/dorm/admin/RoomSheets';
import { UserPickerSheet } from '../../components/users/UserPickerSheet';
import { useDormBuildings } from '../../services/dorm';
import { useDormRooms } from '../../services/dormAdmin';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

interface RoomBed {
  room: Schema<'DormRoom'>;
  bed: number;
  student?: Schema<'UserSummary'>;
}

function listBeds(room: Schema<'DormRoom'>): RoomBed[] {
  return Array.from({ length: room.bedCount }, (_, index) => {
    const bed = index + 1;
    return { room, bed, student: room.residents.find(resident => resident.bed === bed)?.student };
  });
}

function BedRow({ bed: { bed, student }, onPress }: { bed: RoomBed; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const bedLabel = t('dorm.bed', { bed });
  return student ? (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={joinDetails(bedLabel, student.classNames[0])}
      onPress={onPress}
    />
  ) : (
    <ListRow
      icon="bed-outline"
      title={t('dorm.admin.freeBed')}
      subtitle={bedLabel}
      trailing={<Icon name="add-circle-outline" size={24} color="blue" />}
      onPress={onPress}
    />
  );
}

export function DormBuildingScreen({ route }: StaticScreenProps<{ buildingId: string }>): ReactElement {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: buildingList } = useDormBuildings();
  const building = buildingList?.items.find(({ id }) => id === buildingId);
  const query = useDormRooms(buildingId);
  const [isAdding, setIsAdding] = useState(false);
  const [openRoom, setOpenRoom] = useState<Schema<'DormRoom'> | null>(null);
  const [bedToFill, setBedToFill] = useState<RoomBed | null>(null);
  const [bedChange, setBedChange] = useState<BedChange | null>(null);
  const getRoomTitle = ({ room }: RoomBed): string => t('dorm.room', { name: room.name });

  function openBed({ student, ...bed }: RoomBed): void {
    if (student) setBedChange({ ...bed, student, action: 'vacate' });
    else setBedToFill(bed);
  }

  return (
    <ScreenLayout
      title={building?.name ?? t('dorm.admin.building')}
      footer={
        building && <Button icon="add" label={t('dorm.admin.addRooms')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryList
        query={query}
        items={query.data?.flatMap(listBeds)}
        header={
          building && (
            <BuildingCard
              building={building}
              onPress={() => navigation.navigate('DormBuildingForm', { buildingId })}
            />
          )
        }
        empty={{
          icon: 'bed',
          tone: 'amber',
          title: t('dorm.admin.noRooms'),
          message: t('dorm.admin.noRoomsMessage'),
        }}
        getKey={({ room, bed }) => `${room.id} ${bed}`}
        getSectionTitle={getRoomTitle}
        renderSectionHeader={bed => (
          <SectionHeader
            title={getRoomTitle(bed)}
            action={{ label: t('common.edit'), onPress: () => setOpenRoom(bed.room) }}
          />
        )}
        renderItem={bed => <BedRow bed={bed} onPress={() => openBed(bed)} />}
      />
      {buildingList && isAdding && (
        <AddRoomsSheet
          buildingId={buildingId}
          maxBedCount={buildingList.maxBedsPerRoom}
          onClose={() => setIsAdding(false)}
        />
      )}
      {buildingList && openRoom && (
        <EditRoomSheet
          room={openRoom}
          maxBedCount={buildingList.maxBedsPerRoom}
          onClose={() => setOpenRoom(null)}
        />
      )}
      {bedToFill && (
        <UserPickerSheet
          title={t('oa.chooseStudent')}
          role="student"
          onSelect={student => setBedChange({ ...bedToFill, student, action: 'assign' })}
          onClose={() => setBedToFill(null)}
        />
      )}
      {bedChange && <BedSheet {...bedChange} onClose={() => setBedChange(null)} />}
    </ScreenLayout>
  );
}
