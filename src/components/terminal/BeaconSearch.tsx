import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { BeaconScanResult } from '../../device/beaconScanner';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme';
import { parseServiceData, type CheckInCode } from '../../utils/terminalCodes';
import { Button, ScreenContent, ScreenLayout, StatusView, type ButtonProps, type IconName } from '../common';

const PROBLEM_ICONS = {
  noneFound: 'radio-outline',
  bluetoothOff: 'bluetooth',
  denied: 'bluetooth',
  failed: 'bluetooth',
  offline: 'cloud-offline',
} satisfies Record<string, IconName>;
type Problem = keyof typeof PROBLEM_ICONS;

interface BeaconSearchProps {
  isPending: boolean;
  alternative: ButtonProps;
  /** Returns false when the codes could not be sent. */
  onFound(candidates: CheckInCode[]): boolean;
}

export function BeaconSearch({ isPending, alternative, onFound }: BeaconSearchProps): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const { beaconScanner, links } = useDevice();
  const [problem, setProblem] = useState<Problem | null>(null);

  const handleResult = useEffectEvent((result: BeaconScanResult): void => {
    if (result.status === 'cancelled') return;
    if (result.status !== 'found') return setProblem(result.status);
    const candidates = result.beacons.flatMap(beacon => parseServiceData(beacon.serviceData) ?? []);
    if (candidates.length === 0) setProblem('noneFound');
    else if (!onFound(candidates)) setProblem('offline');
  });

  useEffect(() => {
    if (problem) return;
    const controller = new AbortController();
    void beaconScanner
      .scan(controller.signal)
      .then(result => controller.signal.aborted || handleResult(result));
    return () => controller.abort();
  }, [beaconScanner, problem]);

  const retry: ButtonProps = {
    label: t('common.tryAgain'),
    icon: 'refresh',
    onPress: () => setProblem(null),
  };
  const openSettings: ButtonProps = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: links.openSettings,
  };
  return (
    <ScreenLayout
      title={t('terminals.checkIn.title')}
      footer={<Button variant="secondary" disabled={isPending} {...alternative} />}
    >
      <ScreenContent>
        {problem ? (
          <StatusView
            icon={PROBLEM_ICONS[problem]}
            tone="amber"
            title={t(`terminals.beacon.${problem}.title`)}
            message={t(`terminals.beacon.${problem}.message`)}
            action={problem === 'denied' ? openSettings : retry}
          >
            {problem === 'denied' && <Button variant="link" {...retry} />}
          </StatusView>
        ) : (
          <StatusView
            icon="bluetooth"
            tone="blue"
            title={isPending ? t('terminals.checkIn.pending') : t('terminals.beacon.searching.title')}
            message={t('terminals.beacon.searching.message')}
          >
            <ActivityIndicator color={palette.tones.blue.foreground} />
          </StatusView>
        )}
      </ScreenContent>
    </ScreenLayout>
  );
}
