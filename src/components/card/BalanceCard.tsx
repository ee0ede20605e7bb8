import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, GradientCard, Row, Text } from '../common';

/** `caption` names the holder. */
export function BalanceCard({ card, caption }: { card: Schema<'Card'>; caption: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const suffix = card.cardNoSuffix;
  return (
    <GradientCard gradient={card.status === 'frozen' ? 'frozen' : 'card'}>
      <Row justify="space-between">
        <Text variant="captionStrong" color="inverse">
          {t('card.balance')}
        </Text>
        <Badge tone="inverse" label={t(`card.statuses.${card.status}`)} />
      </Row>
      <Text variant="display" color="inverse" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(card.balanceCents)}
      </Text>
      <Row justify="space-between" gap="xs" wrap style={styles.footer}>
        <Text variant="caption" color="inverse">
          {caption}
        </Text>
        <Text
          variant="caption"
          color="inverse"
          aria-label={suffix ? t('card.numberEnding', { suffix }) : undefined}
        >
          {suffix ? `•••• ${suffix}` : t('card.noPhysicalCard')}
        </Text>
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.xl } });
