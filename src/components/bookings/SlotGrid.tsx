import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors, MIN_TOUCH_SIZE, spacing, useTheme, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Icon, Row, Text, Touchable } from '../common';

export interface DisplayedSlot {
  startsAt: string;
  state: Schema<'SlotState'> | 'past';
}

const TEXT_COLORS = { available: 'green', ownBooking: 'inverse', reserved: 'muted', past: 'muted' } as const;

function getMarkerColor(palette: Palette, state: DisplayedSlot['state']): string {
  if (state === 'available') return palette.tones.green.foreground;
  return state === 'ownBooking' ? fixedColors.selected : palette.border;
}

interface SlotGridProps {
  roomName: string;
  slots: DisplayedSlot[];
  onPressSlot(slotIndex: number): void;
}

export function SlotGrid({ roomName, slots, onPressSlot }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const palette = useTheme();
  const backgrounds = {
    available: palette.tones.green.tint,
    ownBooking: fixedColors.selected,
    reserved: palette.raised,
    past: palette.raised,
  };
  return (
    <View style={styles.grid}>
      {slots.map(({ startsAt, state }, slotIndex) => (
        <Touchable
          key={startsAt}
          aria-label={t('bookings.slotLabel', {
            room: roomName,
            time: formatTime(startsAt),
            state: t(`bookings.slotStates.${state}`),
          })}
          disabled={state === 'reserved' || state === 'past'}
          onPress={() => onPressSlot(slotIndex)}
          style={styles.cell}
        >
          <View
            style={[styles.slot, { backgroundColor: backgrounds[state] }, state === 'past' && styles.past]}
          >
            {state === 'ownBooking' && <Icon name="checkmark" size={11} color="inverse" />}
            <Text
              variant="captionStrong"
              color={TEXT_COLORS[state]}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.time, state === 'reserved' && styles.reserved]}
            >
              {formatTime(startsAt)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** A room's day at a glance. The card's subtitle carries the same information as text. */
export function SlotSummary({ slots }: { slots: DisplayedSlot[] }): ReactElement {
  const palette = useTheme();
  return (
    <View aria-hidden style={styles.summary}>
      {slots.map(({ startsAt, state }) => (
        <View
          key={startsAt}
          style={[styles.marker, styles.fill, { backgroundColor: getMarkerColor(palette, state) }]}
        />
      ))}
    </View>
  );
}

export function SlotLegend(): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  return (
    <Row>
      {(['available', 'ownBooking', 'reserved'] as const).map(state => (
        <Row key={state} gap="xs">
          <View style={[styles.marker, { backgroundColor: getMarkerColor(palette, state) }]} />
          <Text variant="small" color="muted">
            {t(`bookings.slotStates.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  // Five cells of exactly 20% can exceed the row through rounding in Yoga, which wraps the fifth.
  cell: { flexBasis: '19%', flexGrow: 1, padding: 3 },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  time: { flexShrink: 0 },
  reserved: { textDecorationLine: 'line-through' },
  past: { opacity: 0.4 },
  summary: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  marker: { width: 10, height: 10, borderRadius: 3 },
  fill: { flex: 1 },
});
