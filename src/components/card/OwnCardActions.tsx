import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreezeCard, useUnfreezeCard } from '../../services/card';
import type { Schema } from '../../types/api';
import { ConfirmIdentitySheet } from '../auth/ConfirmIdentitySheet';
import { Banner, Button, ErrorBanner, Row, showToast } from '../common';

function UnfreezeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const unfreezeCard = useUnfreezeCard();
  const handleSuccess = (): void => {
    showToast(t('card.unfrozen'));
    onClose();
  };
  return (
    <ConfirmIdentitySheet
      title={t('card.unfreezeTitle')}
      message={t('card.unfreezeMessage')}
      confirmLabel={t('card.unfreeze')}
      mutation={unfreezeCard}
      onConfirm={proof => unfreezeCard.submit(proof, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

/** Freezing asks no confirmation: it is urgent, and unfreezing undoes it. */
export function OwnCardActions({ card }: { card: Schema<'Card'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const freezeCard = useFreezeCard();
  const [isUnfreezing, setIsUnfreezing] = useState(false);
  const startUnfreezing = (): void => {
    freezeCard.reset();
    setIsUnfreezing(true);
  };

  return (
    <>
      {card.status === 'frozen' ? (
        <>
          <Banner tone="blue" icon="snow" message={t('card.frozenMessage')} />
          <Button compact icon="lock-open-outline" label={t('card.unfreeze')} onPress={startUnfreezing} />
        </>
      ) : (
        <>
          <Row align="stretch">
            <Button
              compact
              fill
              icon="qr-code-outline"
              label={t('card.payCode.title')}
              onPress={() => navigation.navigate('PayCode')}
            />
            <Button
              compact
              fill
              variant="secondary"
              icon="snow"
              label={t('card.freeze')}
              isPending={freezeCard.isPending}
              onPress={freezeCard.submit}
            />
          </Row>
          <ErrorBanner error={freezeCard.error} />
          {card.isBalanceLow && (
            <Banner tone="amber" icon="wallet-outline" message={t('card.lowBalanceMessage')} />
          )}
        </>
      )}
      {isUnfreezing && <UnfreezeSheet onClose={() => setIsUnfreezing(false)} />}
    </>
  );
}
