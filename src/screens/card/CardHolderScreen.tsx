import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/card/BalanceCard';
import { CardNumberSheet } from '../../components/card/CardNumberSheet';
import { CardStatement } from '../../components/card/CardStatement';
import { CorrectionSheet } from '../../components/card/CorrectionSheet';
import { TopUpSheet } from '../../components/card/TopUpSheet';
import {
  Banner,
  Button,
  getVisibleData,
  QueryFallback,
  Row,
  ScreenContent,
  ScreenLayout,
} from '../../components/common';
import { useCardOfUser } from '../../services/card';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

/** An administrator's view of another user's card. */
export function CardHolderScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useCardOfUser(userId);
  const [openSheet, setOpenSheet] = useState<'topUp' | 'number' | null>(null);
  const [transactionToCorrect, setTransactionToCorrect] = useState<Schema<'CardTransaction'> | null>(null);
  const card = getVisibleData(query);

  if (!card) {
    return (
      <ScreenLayout title={t('card.title')}>
        <ScreenContent>
          <QueryFallback query={query} skeleton="detail" />
        </ScreenContent>
      </ScreenLayout>
    );
  }

  const { name, accountNo, classNames, role } = card.holder;
  const header = (
    <>
      <BalanceCard card={card} caption={joinDetails(accountNo, classNames[0] ?? t(`common.roles.${role}`))} />
      <Row align="stretch">
        <Button
          compact
          fill
          icon="add"
          label={t('card.office.topUp')}
          onPress={() => setOpenSheet('topUp')}
        />
        <Button
          compact
          fill
          variant="secondary"
          icon="card-outline"
          label={card.cardNoSuffix ? t('card.office.replaceCard') : t('card.office.issueCard')}
          onPress={() => setOpenSheet('number')}
        />
      </Row>
      <Banner tone="blue" icon="eye-outline" message={t('card.office.viewRecorded')} />
    </>
  );

  return (
    <ScreenLayout title={name}>
      <CardStatement
        card={card}
        cardQuery={query}
        userId={userId}
        header={header}
        onCorrect={setTransactionToCorrect}
      />
      {openSheet === 'topUp' && <TopUpSheet card={card} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'number' && <CardNumberSheet card={card} onClose={() => setOpenSheet(null)} />}
      {transactionToCorrect && (
        <CorrectionSheet transaction={transactionToCorrect} onClose={() => setTransactionToCorrect(null)} />
      )}
    </ScreenLayout>
  );
}
