import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Position } from '../../device/geolocation';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Button, GradientCard, Icon, Row, showToast, Text } from '../common';

function formatCoordinates({ latitude, longitude }: Position): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

export function AlertLocationCard({ location }: { location: Schema<'AlertLocation'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { links } = useDevice();
  const { source, zoneName, coordinates, at } = location;
  const label = t(`locate.alertSources.${source}`);

  // The pin's label leaves the app, so it does not name the user.
  const openMap = async (position: Position): Promise<void> => {
    const { status } = await links.openMap(position, label);
    if (status !== 'opened') showToast(t('locate.noMapsApp'), 'alert-circle');
  };

  return (
    <GradientCard gradient="alert">
      <Row gap="xs">
        <Icon name="warning" size={15} color="inverse" />
        <Text variant="captionStrong" color="inverse">
          {label}
        </Text>
      </Row>
      <Text variant={zoneName ? 'title' : 'figure'} color="inverse" selectable>
        {zoneName ?? (coordinates && formatCoordinates(coordinates))}
      </Text>
      <Text color="inverse">{formatDateTime(at)}</Text>
      {coordinates && (
        <Button
          compact
          variant="inverse"
          icon="map-outline"
          label={t('locate.openMap')}
          onPress={() => openMap(coordinates)}
          style={styles.button}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
