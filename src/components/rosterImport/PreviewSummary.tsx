import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RosterImport } from '../../services/rosterImport';
import { radii, spacing, useTheme } from '../../theme';
import { Banner, Card, Column, IconTile, Row, Text } from '../common';
import { formatCount } from '../../utils/numbers';

const FIGURES = [
  { group: 'added', color: 'green' },
  { group: 'changed', color: 'blue' },
  { group: 'unchanged', color: 'default' },
] as const;

const SIDE_EFFECTS = ['newClasses', 'regradedClasses', 'newDormRooms'] as const;

/** The counts of added, changed and unchanged users. */
export function SummaryFigures({ summary }: Pick<RosterImport, 'summary'>): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().raised;
  return (
    <Row align="flex-start" gap="xs" style={[styles.figures, { backgroundColor }]}>
      {FIGURES.map(({ group, color }) => (
        <Column key={group} accessible gap="none" align="center" fill>
          <Text variant="figure" color={summary[group] > 0 ? color : 'muted'} maxFontSizeMultiplier={1.2}>
            {formatCount(summary[group])}
          </Text>
          <Text variant="caption" color="muted" centered>
            {t(`rosterImport.groups.${group}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function PreviewSummary({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { t } = useTranslation();
  const { fileName, summary, canApply } = rosterImport;
  const sideEffects = SIDE_EFFECTS.filter(name => summary[name] > 0).map(name =>
    t(`rosterImport.sideEffects.${name}`, { count: summary[name], total: formatCount(summary[name]) }),
  );
  return (
    <>
      <Card>
        <Row>
          <IconTile icon="document-text" tone="green" />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{fileName}</Text>
            <Text variant="caption" color="muted">
              {sideEffects.join(' · ') || t('rosterImport.nothingSavedYet')}
            </Text>
          </Column>
        </Row>
        <SummaryFigures summary={summary} />
      </Card>
      {summary.errors > 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t('rosterImport.fixErrors', { count: summary.errors, total: formatCount(summary.errors) })}
        />
      )}
      {summary.errors === 0 && !canApply && (
        <Banner tone="green" icon="checkmark-circle-outline" message={t('rosterImport.upToDate')} />
      )}
      {summary.ignoredHeaders.length > 0 && (
        <Banner
          tone="blue"
          icon="information-circle-outline"
          message={t('rosterImport.ignoredColumns', { names: summary.ignoredHeaders.join(', ') })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { padding: spacing.md, borderRadius: radii.tile } });
