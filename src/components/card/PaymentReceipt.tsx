import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { ListGroup, ListRow, ResultView } from '../common';

export function PaymentReceipt({ transaction }: { transaction: Schema<'CardTransaction'> }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { haptics } = useDevice();
  useEffect(() => haptics.trigger('success'), [haptics]);
  return (
    <ResultView
      icon="checkmark"
      title={t('card.payCode.paid', { amount: formatMoney(-transaction.amountCents) })}
      message={transaction.merchant ?? undefined}
    >
      <View style={styles.details}>
        <ListGroup>
          <ListRow title={t('card.time')} value={formatDateTime(transaction.at)} />
          <ListRow title={t('card.balanceAfter')} value={formatMoney(transaction.balanceAfterCents)} />
        </ListGroup>
      </View>
    </ResultView>
  );
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
