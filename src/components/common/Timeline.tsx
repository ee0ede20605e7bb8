import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useStyles, type Palette } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text, type ContentColor } from './Text';

export interface TimelineStep {
  state: 'done' | 'current' | 'waiting' | 'upcoming' | 'failed' | 'skipped';
  title: string;
  subtitle?: string;
  /** A user's own words. Shown in quotation marks. */
  comment?: string | null;
}

const MARKERS: Record<TimelineStep['state'], { name: IconName; color: ContentColor }> = {
  done: { name: 'checkmark-circle', color: 'green' },
  current: { name: 'radio-button-on', color: 'blue' },
  waiting: { name: 'radio-button-on', color: 'amber' },
  upcoming: { name: 'ellipse-outline', color: 'muted' },
  failed: { name: 'close-circle', color: 'red' },
  skipped: { name: 'remove-circle', color: 'muted' },
};

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Card style={styles.card}>
      {steps.map(({ state, title, subtitle, comment }, index) => (
        <Row key={index} align="stretch">
          <Column gap="xs" align="center">
            <Icon {...MARKERS[state]} size={23} />
            {index < steps.length - 1 && <View style={styles.connector} />}
          </Column>
          <Column gap="none" fill style={index < steps.length - 1 && styles.spaced}>
            <Text variant="bodyStrong">{title}</Text>
            {!!subtitle && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
            {!!comment && <Text variant="caption">“{comment}”</Text>}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    connector: { flex: 1, width: 2, backgroundColor: palette.border },
    spaced: { paddingBottom: spacing.md },
  });
