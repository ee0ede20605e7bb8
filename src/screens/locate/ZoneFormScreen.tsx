import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, ScreenLayout, StatusView } from '../../components/common';
import { ZoneForm } from '../../components/locate/ZoneForm';
import { useZones } from '../../services/zones';

export function ZoneFormScreen({ route }: StaticScreenProps<{ zoneId?: string } | undefined>): ReactElement {
  const zoneId = route.params?.zoneId;
  const { t } = useTranslation();
  const query = useZones();
  const zone = query.data?.find(({ id }) => id === zoneId);
  if (zone || !zoneId) return <ZoneForm key={zoneId} zone={zone} />;
  return (
    <ScreenLayout title={t('locate.zones.edit')}>
      <QueryContent query={query} skeleton="rows">
        {() => <StatusView icon="map" tone="neutral" title={t('common.errors.NOT_FOUND')} />}
      </QueryContent>
    </ScreenLayout>
  );
}
