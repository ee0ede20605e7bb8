import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../services/account';
import { useOwnCard } from '../../services/card';
import { RENEWAL_MARGIN_SECONDS } from '../../services/payCode';
import { fixedColors, radii, spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Card, Column, ListGroup, ListRow, ProgressBar, Text } from '../common';

const CODE_SIZE = 212;

interface PayCodePanelProps {
  payCode: Schema<'PayCode'>;
  secondsUntilExpiry: number;
  /** While renewals fail, the countdown runs to the expiry. */
  canRenew: boolean;
}

export function PayCodePanel({ payCode, secondsUntilExpiry, canRenew }: PayCodePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { keepAwake } = useDevice();
  const { user, school } = useAccount();
  const card = useOwnCard().data;
  useEffect(() => keepAwake.activate(), [keepAwake]);

  const marginSeconds = canRenew ? RENEWAL_MARGIN_SECONDS : 0;
  const seconds = Math.max(0, secondsUntilExpiry - marginSeconds);
  const countdown = canRenew
    ? t('card.payCode.renewsIn', { seconds })
    : t('card.payCode.expiresIn', { seconds });

  return (
    <>
      {!canRenew && (
        <Banner tone="amber" icon="cloud-offline-outline" message={t('card.payCode.cannotRenew')} />
      )}
      <Card style={styles.card}>
        <Column gap="none">
          <Text variant="headline" centered>
            {user.name}
          </Text>
          <Text variant="caption" color="muted" centered>
            {school.name}
          </Text>
        </Column>
        <View accessible role="img" aria-label={t('card.payCode.imageLabel')} style={styles.quietZone}>
          <QRCode
            value={payCode.code}
            size={CODE_SIZE}
            color={fixedColors.black}
            backgroundColor={fixedColors.white}
          />
        </View>
        <Column gap="sm" style={styles.countdown}>
          <ProgressBar progress={seconds / (payCode.lifetimeSeconds - marginSeconds)} label={countdown} />
          <Text aria-hidden variant="caption" color="muted" centered>
            {countdown}
          </Text>
        </Column>
      </Card>
      {card && (
        <ListGroup>
          <ListRow
            icon="card"
            tone="green"
            title={t('card.title')}
            subtitle={card.isBalanceLow ? t('card.lowBalance') : t('card.balance')}
            trailing={<Text variant="bodyStrong">{formatMoney(card.balanceCents)}</Text>}
          />
        </ListGroup>
      )}
      <Banner tone="blue" icon="shield-checkmark-outline" message={t('card.payCode.hint')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxl },
  quietZone: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: fixedColors.white },
  countdown: { width: CODE_SIZE },
});
