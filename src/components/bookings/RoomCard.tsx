import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge, Card, Column, Icon, IconTile, Row, Text, Touchable } from '../common';
import { ROOM_ICONS } from './appearance';
import { SlotGrid, SlotSummary, type DisplayedSlot } from './SlotGrid';

interface RoomCardProps {
  room: Schema<'RoomAvailability'>;
  daySlots: Schema<'Slot'>[];
  now: number;
  isExpanded: boolean;
  onToggle(): void;
  onPressSlot(slotIndex: number): void;
}

export function RoomCard({
  room,
  daySlots,
  now,
  isExpanded,
  onToggle,
  onPressSlot,
}: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const slots = daySlots.map(({ startsAt }, slotIndex): DisplayedSlot => {
    const state = room.slots[slotIndex]?.state ?? 'reserved';
    return { startsAt, state: state !== 'ownBooking' && Date.parse(startsAt) <= now ? 'past' : state };
  });
  const availableCount = slots.filter(slot => slot.state === 'available').length;
  const status = room.open ? t('bookings.freeSlots', { count: availableCount }) : t('bookings.closed');

  return (
    <Card>
      <Touchable aria-expanded={isExpanded} disabled={!room.open} onPress={onToggle}>
        <Column>
          <Row>
            <IconTile {...ROOM_ICONS[room.kind]} />
            <Column gap="none" fill>
              <Row wrap gap="sm">
                <Text variant="bodyStrong">{room.name}</Text>
                {room.kind === 'lab' && (
                  <Badge tone="teal" label={t('bookings.capacity', { count: room.capacity })} />
                )}
              </Row>
              <Text variant="caption" color="muted">
                {joinDetails(room.location, status)}
              </Text>
            </Column>
            {room.open && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
          </Row>
          {room.open && !isExpanded && <SlotSummary slots={slots} />}
        </Column>
      </Touchable>
      {room.open && isExpanded && <SlotGrid roomName={room.name} slots={slots} onPressSlot={onPressSlot} />}
    </Card>
  );
}
