import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { Card, Column, IconTile, ListGroup, ListRow, Row, Text } from '../common';
import { FEATURE_ICONS } from './features';
import type { Summary } from './summaries';
import { TileGrid } from './TileGrid';

export function SummaryCards({ summaries }: { summaries: Summary[] }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <TileGrid>
      {summaries.map(({ feature, value, valueColor, detail, target }) => (
        <Card key={feature} onPress={() => openScreen(target)} style={styles.card}>
          <Row gap="sm">
            <IconTile {...FEATURE_ICONS[feature]} size={32} />
            <Text variant="captionStrong" color="muted">
              {t(`home.features.${feature}`)}
            </Text>
          </Row>
          <Column gap="none">
            <Text variant="figure" color={valueColor}>
              {value}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          </Column>
        </Card>
      ))}
    </TileGrid>
  );
}

export function SummaryRows({ summaries }: { summaries: Summary[] }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ListGroup>
      {summaries.map(({ feature, value, valueColor, detail, target }) => (
        <ListRow
          key={feature}
          {...FEATURE_ICONS[feature]}
          title={t(`home.features.${feature}`)}
          subtitle={detail}
          trailing={
            <Text variant="bodyStrong" color={valueColor}>
              {value}
            </Text>
          }
          onPress={() => openScreen(target)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 10 } });
