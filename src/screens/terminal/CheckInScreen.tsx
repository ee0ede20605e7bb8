import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenContent, ScreenLayout } from '../../components/common';
import { BeaconSearch } from '../../components/terminal/BeaconSearch';
import { CheckInFailure, CheckInSuccess } from '../../components/terminal/CheckInOutcome';
import { CodeScannerView } from '../../components/terminal/CodeScannerView';
import { FullScreenLayout } from '../../components/terminal/FullScreenLayout';
import { useCheckIn } from '../../services/checkIn';
import { parseCheckInPayload } from '../../utils/terminalCodes';

type Props = StaticScreenProps<{ method: 'scan' | 'beacon' } | undefined>;

export function CheckInScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [method, setMethod] = useState(route.params?.method);
  const checkIn = useCheckIn();

  if (checkIn.data) {
    return (
      <FullScreenLayout footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <CheckInSuccess result={checkIn.data} />
      </FullScreenLayout>
    );
  }
  if (checkIn.error) {
    return (
      <ScreenLayout title={t('terminals.checkIn.title')}>
        <ScreenContent>
          <CheckInFailure error={checkIn.error} onRetry={checkIn.reset} />
        </ScreenContent>
      </ScreenLayout>
    );
  }
  if (method === 'beacon') {
    return (
      <BeaconSearch
        isPending={checkIn.isPending}
        alternative={{
          label: t('terminals.checkIn.useScanner'),
          icon: 'qr-code',
          onPress: () => setMethod('scan'),
        }}
        onFound={checkIn.submit}
      />
    );
  }
  return (
    <CodeScannerView
      title={t('terminals.checkIn.title')}
      hint={t('terminals.checkIn.hint')}
      pendingMessage={checkIn.isPending ? t('terminals.checkIn.pending') : undefined}
      foreignCodeMessage={t('terminals.checkIn.foreignCode')}
      isFocused={isFocused}
      alternative={{
        label: t('terminals.checkIn.useBeacon'),
        icon: 'bluetooth',
        disabled: checkIn.isPending,
        onPress: () => setMethod('beacon'),
      }}
      parsePayload={parseCheckInPayload}
      onScan={code => checkIn.submit([code])}
      onClose={navigation.goBack}
    />
  );
}
