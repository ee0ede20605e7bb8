import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/card/BalanceCard';
import { CardStatement } from '../../components/card/CardStatement';
import { OwnCardActions } from '../../components/card/OwnCardActions';
import { ListGroup, ListRow, QueryFallback, ScreenContent, ScreenLayout } from '../../components/common';
import { useAccount } from '../../services/account';
import { useOwnCard } from '../../services/card';
import { joinDetails } from '../../utils/text';

export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, school } = useAccount();
  const query = useOwnCard();
  const card = query.data;

  const adminLink = user.role === 'admin' && (
    <ListGroup>
      <ListRow
        icon="storefront"
        tone="green"
        title={t('card.office.title')}
        subtitle={t('card.office.subtitle')}
        onPress={() => navigation.navigate('AdminCards')}
      />
    </ListGroup>
  );

  return (
    <ScreenLayout title={t('card.title')}>
      {card ? (
        <CardStatement
          card={card}
          cardQuery={query}
          header={
            <>
              <BalanceCard card={card} caption={joinDetails(user.name, school.name)} />
              <OwnCardActions card={card} />
              {adminLink}
            </>
          }
        />
      ) : (
        <ScreenContent>
          <QueryFallback query={query} skeleton="detail" />
        </ScreenContent>
      )}
    </ScreenLayout>
  );
}
