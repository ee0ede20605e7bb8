import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Card, Column, Icon, Row, Text, Touchable } from '../common';
import { ENTRY_STATUSES, getStatusCount, STATUS_TONES, type EntryStatus } from './rollCallText';

type Totals = Schema<'RollCallTotals'>;

/** Unaccounted students are the empty track. The text beside the bar gives the same numbers. */
const BAR_STATUSES: EntryStatus[] = ['safe', 'onLeave', 'needsHelp'];

function StatusBar({ totals }: { totals: Totals }): ReactElement {
  const palette = useTheme();
  const getSegmentStyle = (status: EntryStatus) => ({
    flex: getStatusCount(totals, status),
    backgroundColor: palette.tones[STATUS_TONES[status]].foreground,
  });
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.raised }]}>
      {BAR_STATUSES.map(status => (
        <View key={status} style={getSegmentStyle(status)} />
      ))}
      <View style={{ flex: totals.unaccounted }} />
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="sm" align="flex-start" justify="space-between" wrap>
        {ENTRY_STATUSES.map(status => {
          const count = getStatusCount(totals, status);
          const label = t(`safety.rollCall.statuses.${status}`);
          return (
            <Column key={status} gap="none" accessible aria-label={`${label} ${count}`}>
              <Text variant="title" color={count > 0 ? STATUS_TONES[status] : 'muted'}>
                {count}
              </Text>
              <Text variant="small" color="muted">
                {label}
              </Text>
            </Column>
          );
        })}
      </Row>
      <StatusBar totals={totals} />
      <Column gap="xs">
        <Text variant="small" color="muted">
          {t('safety.rollCall.safeSources', totals)}
        </Text>
        <Text variant="small" color="muted">
          {t('safety.rollCall.received', totals)}
        </Text>
      </Column>
    </Card>
  );
}

interface ClassTotalsRowProps {
  className: string | null;
  totals: Totals;
  onPress(): void;
}

export function ClassTotalsRow({ className, totals, onPress }: ClassTotalsRowProps): ReactElement {
  const { t } = useTranslation();
  const counts = ENTRY_STATUSES.filter(status => getStatusCount(totals, status) > 0).map(status =>
    t(`safety.rollCall.statusCounts.${status}`, { count: getStatusCount(totals, status) }),
  );
  const isComplete = totals.unaccounted === 0 && totals.needsHelp === 0;
  return (
    <Touchable onPress={onPress} style={styles.classRow}>
      <Row gap="sm">
        <Column gap="none" fill>
          <Text variant="bodyStrong">{className ?? t('safety.rollCall.noClass')}</Text>
          <Text variant="caption" color={totals.needsHelp > 0 ? 'red' : 'muted'}>
            {joinDetails(...counts)}
          </Text>
        </Column>
        {isComplete && <Icon name="checkmark-circle" color="green" />}
        <Icon name="chevron-forward" size={17} color="muted" />
      </Row>
      <StatusBar totals={totals} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', borderRadius: radii.round, overflow: 'hidden' },
  classRow: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 14 },
});
