import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  ListGroup,
  ListRow,
  ScreenContent,
  ScreenLayout,
  StatusView,
} from '../../components/common';
import { CodeScannerView } from '../../components/terminal/CodeScannerView';
import { usePairTerminal } from '../../services/terminalMode';
import { parsePairingPayload } from '../../utils/terminalCodes';

export function TerminalPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  const pairing = usePairTerminal();

  if (isScanning) {
    return (
      <CodeScannerView
        title={t('terminals.pairing.scan')}
        hint={t('terminals.pairing.hint')}
        pendingMessage={pairing.isPending ? t('terminals.pairing.pending') : undefined}
        foreignCodeMessage={t('terminals.pairing.foreignCode')}
        isFocused={isFocused}
        parsePayload={parsePairingPayload}
        onScan={pairingCode => pairing.submit(pairingCode, { onError: () => setIsScanning(false) })}
        onClose={navigation.goBack}
      />
    );
  }

  const footer = (
    <>
      <ErrorBanner error={pairing.error} />
      <Button label={t('terminals.pairing.scan')} icon="qr-code" onPress={() => setIsScanning(true)} />
    </>
  );
  return (
    <ScreenLayout title={t('terminals.pairing.title')} footer={footer}>
      <ScreenContent>
        <StatusView
          icon="tablet-portrait"
          tone="teal"
          title={t('terminals.pairing.heading')}
          message={t('terminals.pairing.message')}
        />
        <ListGroup>
          <ListRow
            icon="qr-code"
            tone="teal"
            title={t('terminals.pairing.getCode')}
            subtitle={t('terminals.pairing.getCodeDetail')}
          />
          <ListRow
            icon="battery-charging"
            tone="green"
            title={t('terminals.pairing.keepPowered')}
            subtitle={t('terminals.pairing.keepPoweredDetail')}
          />
        </ListGroup>
      </ScreenContent>
    </ScreenLayout>
  );
}
