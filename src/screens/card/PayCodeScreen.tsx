import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayCodePanel } from '../../components/card/PayCodePanel';
import { PaymentReceipt } from '../../components/card/PaymentReceipt';
import { Button, QueryFallback, ScreenContent, ScreenLayout, StatusView } from '../../components/common';
import { getErrorCode } from '../../services/api/errors';
import { usePayCode } from '../../services/payCode';
import { useNow } from '../../utils/useFormatters';

function PayCodeContent({ query }: { query: ReturnType<typeof usePayCode> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(1000);
  const { data, error } = query;
  if (data?.receipt) return <PaymentReceipt transaction={data.receipt} />;

  if (getErrorCode(error) === 'CARD_FROZEN') {
    return (
      <StatusView
        icon="snow"
        tone="blue"
        title={t('card.payCode.frozenTitle')}
        message={t('card.payCode.frozenMessage')}
        action={{
          label: t('card.payCode.openCard'),
          onPress: () => navigation.navigate('Card', undefined, { pop: true }),
        }}
      />
    );
  }

  const secondsUntilExpiry = data ? Math.floor((Date.parse(data.payCode.expiresAt) - now) / 1000) : 0;
  if (!data || secondsUntilExpiry <= 0) return <QueryFallback query={query} skeleton="detail" />;
  return <PayCodePanel payCode={data.payCode} secondsUntilExpiry={secondsUntilExpiry} canRenew={!error} />;
}

export function PayCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePayCode();
  return (
    <ScreenLayout
      title={t('card.payCode.title')}
      footer={query.data?.receipt && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScreenContent>
        <PayCodeContent query={query} />
      </ScreenContent>
    </ScreenLayout>
  );
}
