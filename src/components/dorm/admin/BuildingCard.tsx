import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../types/api';
import { joinDetails } from '../../../utils/text';
import { useFormatters } from '../../../utils/useFormatters';
import { Card, Column, Icon, IconTile, ProgressBar, Row, Text, type IconName } from '../../common';

/** A setting of the building. `missingText` is shown as a warning while `text` is empty. */
function SettingLine({
  icon,
  text,
  missingText,
}: {
  icon: IconName;
  text: string | null;
  missingText: string;
}): ReactElement {
  const color = text ? 'muted' : 'amber';
  return (
    <Row gap="sm">
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {text || missingText}
      </Text>
    </Row>
  );
}

export function BuildingCard({
  building,
  onPress,
}: {
  building: Schema<'DormBuilding'>;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, roomCount, bedCount, residentCount, managers, checkInStartDate } = building;
  const occupancy = t('dorm.bedsInUse', { used: residentCount, total: bedCount });

  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="business" tone="amber" />
        <Column gap="none" fill>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(t('dorm.admin.roomCount', { count: roomCount }), occupancy)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={17} color="muted" />
      </Row>
      <ProgressBar tone="blue" progress={residentCount / bedCount} label={occupancy} />
      <Column gap="xs">
        <SettingLine
          icon="person-outline"
          text={joinDetails(...managers.map(manager => manager.name))}
          missingText={t('dorm.admin.noManager')}
        />
        <SettingLine
          icon="moon-outline"
          text={checkInStartDate && t('dorm.admin.checkInFrom', { date: formatDate(checkInStartDate) })}
          missingText={t('dorm.admin.checkInOff')}
        />
      </Column>
    </Card>
  );
}
