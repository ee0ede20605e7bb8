import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { Card, Column, Row, Text } from '../common';

type Counts = Schema<'HealthCounts'>;
type Status = Schema<'StudentHealth'>['status'];

const LEGEND: { status: Status; tone: Tone }[] = [
  { status: 'well', tone: 'green' },
  { status: 'flagged', tone: 'red' },
  { status: 'onLeave', tone: 'blue' },
  { status: 'pending', tone: 'neutral' },
];

export function countCheckIns({ well, flagged }: Counts): number {
  return well + flagged;
}

/** Rounded down, so that 100 means that nobody is missing. */
export function getCompletionPercent(counts: Counts): number {
  return counts.total === 0 ? 0 : Math.floor((countCheckIns(counts) * 100) / counts.total);
}

/** A student without a check-in is "Not yet" today and "Missed" on an earlier date. */
export function useStatusLabel(isToday: boolean): (status: Status) => string {
  const { t } = useTranslation();
  return status => (status === 'pending' && !isToday ? t('health.missed') : t(`health.statuses.${status}`));
}

export function CompletionCard({ counts, isToday }: { counts: Counts; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const getStatusLabel = useStatusLabel(isToday);
  const percent = getCompletionPercent(counts);
  const completion = { done: countCheckIns(counts), total: counts.total };

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('health.completionPercent', { percent })}>
        <CircularProgress
          size={104}
          width={11}
          fill={percent}
          rotation={0}
          lineCap="round"
          tintColor={palette.tones.green.foreground}
          backgroundColor={palette.raised}
        >
          {() => (
            <Text variant="figure" maxFontSizeMultiplier={1.1}>
              {percent}%
            </Text>
          )}
        </CircularProgress>
      </View>
      <Column gap="xs" fill>
        <Text variant="headline">
          {isToday ? t('health.completionToday', completion) : t('health.completion', completion)}
        </Text>
        {LEGEND.filter(({ status }) => status !== 'onLeave' || counts.onLeave > 0).map(({ status, tone }) => (
          <Row key={status} accessible gap="sm">
            <View style={[styles.dot, { backgroundColor: palette.tones[tone].foreground }]} />
            <Text variant="caption" color="muted" style={styles.label}>
              {getStatusLabel(status)}
            </Text>
            <Text variant="bodyStrong">{counts[status]}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flex: 1 },
});
