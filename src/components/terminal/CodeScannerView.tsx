import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { darkPalette, fixedColors, radii } from '../../theme';
import { Banner, Button, IconButton, StatusView, Text, type ButtonProps } from '../common';
import { FullScreenLayout } from './FullScreenLayout';
import { ScannerOverlay } from './ScannerOverlay';
import { useCameraAccess } from './useCameraAccess';

/** The camera reports a code on every frame. The same payload is handled once in this interval. */
const REPEAT_INTERVAL_MS = 3000;

interface CodeScannerViewProps<Code> {
  title: string;
  hint: string;
  /** Replaces `hint`, and pauses the camera, while a scanned code is being sent. */
  pendingMessage?: string;
  /** Shown when `parsePayload` returns null. */
  foreignCodeMessage: string;
  isFocused?: boolean;
  /** Another way to do the same thing, without the camera. */
  alternative?: ButtonProps;
  parsePayload(payload: string): Code | null;
  onScan(code: Code): void;
  onClose(): void;
}

/** The full-screen QR scanner, with its permission and camera failure states. */
export function CodeScannerView<Code>(props: CodeScannerViewProps<Code>): ReactElement {
  const { title, hint, pendingMessage, foreignCodeMessage, isFocused = true, alternative, onClose } = props;
  const { t } = useTranslation();
  const { CodeScanner, haptics, links } = useDevice();
  const { permission, isForeground } = useCameraAccess();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [foreignScanTime, setForeignScanTime] = useState<number | null>(null);
  const lastScan = useRef({ payload: '', time: 0 });

  useEffect(() => {
    if (foreignScanTime === null) return;
    const timer = setTimeout(() => setForeignScanTime(null), REPEAT_INTERVAL_MS + 1000);
    return () => clearTimeout(timer);
  }, [foreignScanTime]);

  function handlePayload(payload: string): void {
    const time = Date.now();
    if (payload === lastScan.current.payload && time - lastScan.current.time < REPEAT_INTERVAL_MS) return;
    lastScan.current = { payload, time };
    const code = props.parsePayload(payload);
    setForeignScanTime(code === null ? time : null);
    if (code === null) haptics.trigger('failure');
    else props.onScan(code);
  }

  const alternativeButton = alternative && <Button variant="secondary" {...alternative} />;
  if (permission === 'denied' || isUnavailable) {
    const problem = isUnavailable ? 'unavailable' : 'denied';
    return (
      <FullScreenLayout onClose={onClose} footer={alternativeButton}>
        <StatusView
          icon="camera"
          tone="amber"
          title={t(`terminals.scanner.${problem}.title`)}
          message={t(`terminals.scanner.${problem}.message`)}
          action={
            isUnavailable
              ? { label: t('common.tryAgain'), icon: 'refresh', onPress: () => setIsUnavailable(false) }
              : { label: t('common.openSettings'), icon: 'settings-outline', onPress: links.openSettings }
          }
        />
      </FullScreenLayout>
    );
  }

  const header = (
    <>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <Text role="heading" variant="headline" centered maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color={isTorchOn ? 'amber' : 'default'}
        label={isTorchOn ? t('terminals.scanner.torchOff') : t('terminals.scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {permission === 'granted' && (
        <CodeScanner
          isActive={isFocused && isForeground && !pendingMessage}
          isTorchOn={isTorchOn}
          onScan={handlePayload}
          onUnavailable={() => setIsUnavailable(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScannerOverlay header={header} footer={alternativeButton} isPending={!!pendingMessage}>
        {foreignScanTime === null ? (
          <Text variant="bodyStrong" centered maxFontSizeMultiplier={1.4}>
            {pendingMessage ?? hint}
          </Text>
        ) : (
          <View style={styles.bannerBackground}>
            <Banner tone="amber" icon="alert-circle-outline" message={foreignCodeMessage} />
          </View>
        )}
      </ScannerOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  title: { flex: 1 },
  bannerBackground: { borderRadius: radii.control, backgroundColor: darkPalette.background },
});
