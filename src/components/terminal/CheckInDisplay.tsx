import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { CurrentCode } from '../../services/terminalMode';
import { radii, spacing, useStyles, useTheme, type Palette, type Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { Badge, Column, Icon, Logo, ProgressBar, Row, Text } from '../common';
import { ConnectionBadge } from './ConnectionBadge';
import { FullScreenLayout } from './FullScreenLayout';
import { QrCodeCard } from './QrCodeCard';

const CONFIRMATION_MS = 4000;
const CODE_SIZE_RANGE = { min: 160, max: 360 };
const ROOM_STATE_TONES: Record<Schema<'RoomStatus'>['state'], Tone> = {
  available: 'green',
  reserved: 'blue',
  inUse: 'violet',
  closed: 'neutral',
};

type Display = Schema<'TerminalDisplay'>;

/** True for a few seconds after each change of `lastCheckInAt`. */
function useIsConfirming(lastCheckInAt: string | null): boolean {
  const [confirmedCheckInAt, setConfirmedCheckInAt] = useState(lastCheckInAt);
  useEffect(() => {
    const timer = setTimeout(() => setConfirmedCheckInAt(lastCheckInAt), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [lastCheckInAt]);
  return lastCheckInAt !== confirmedCheckInAt;
}

function LocationBadge({ display: { roomStatus, school } }: { display: Display }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters(school);
  if (!roomStatus) return <Badge tone="amber" label={t('terminals.mode.nightCheckIn')} />;
  const state = t(`terminals.mode.roomStates.${roomStatus.state}`);
  const { until } = roomStatus;
  const label = until ? t('terminals.mode.stateUntil', { state, time: formatTime(until) }) : state;
  return <Badge tone={ROOM_STATE_TONES[roomStatus.state]} label={label} />;
}

function CodeCountdown({ code }: { code: CurrentCode }): ReactElement {
  const { t } = useTranslation();
  useNow(250);
  const progress = (code.changesAt - Date.now()) / code.intervalMs;
  return <ProgressBar progress={progress} label={t('terminals.mode.timeLeft')} />;
}

function Confirmation(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { onPrimary } = useTheme();
  return (
    <Animated.View entering={ZoomIn.springify()} style={styles.confirmation}>
      <Icon name="checkmark-circle" size={28} colorValue={onPrimary} />
      <Text variant="figure" style={{ color: onPrimary }}>
        {t('terminals.checkIn.checkedIn')}
      </Text>
    </Animated.View>
  );
}

/** `currentCode` is null while offline. A confirmation leaves the code visible for the next student. */
export function CheckInDisplay(props: { display: Display; currentCode: CurrentCode | null }): ReactElement {
  const { display, currentCode } = props;
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isConfirming = useIsConfirming(display.lastCheckInAt);
  const [codeArea, setCodeArea] = useState({ width: 0, height: 0 });
  const fittingSize = Math.min(codeArea.width * 0.8, codeArea.height - spacing.xxl, CODE_SIZE_RANGE.max);
  const size = Math.max(Math.floor(fittingSize), CODE_SIZE_RANGE.min);

  return (
    <FullScreenLayout footer={<ConnectionBadge isOnline={currentCode !== null} />}>
      <Row gap="sm" justify="center">
        <Logo size={26} />
        <Text variant="bodyStrong">{display.school.name}</Text>
      </Row>
      <Column fill justify="center" gap="lg">
        <Text role="heading" variant="display" centered maxFontSizeMultiplier={1.3}>
          {display.roomKind === 'piano'
            ? t('terminals.mode.pianoRoom', { name: display.title })
            : display.title}
        </Text>
        <Row justify="center" style={styles.status}>
          {currentCode && <LocationBadge display={display} />}
        </Row>
        <View style={styles.codeArea} onLayout={event => setCodeArea(event.nativeEvent.layout)}>
          <Column gap="lg" style={[styles.code, { width: size }]}>
            {currentCode ? (
              <>
                <QrCodeCard payload={currentCode.qrPayload} label={t('terminals.mode.code')} size={size} />
                <CodeCountdown code={currentCode} />
              </>
            ) : (
              <View style={[styles.hiddenCode, { height: size }]}>
                <Icon name="cloud-offline" size={64} color="amber" />
              </View>
            )}
          </Column>
        </View>
        <Column gap="xs" aria-live="polite" style={styles.caption}>
          {isConfirming ? (
            <Confirmation />
          ) : (
            <>
              <Text variant="headline" centered>
                {currentCode ? t('terminals.mode.scanToCheckIn') : t('terminals.unavailable')}
              </Text>
              <Text variant="caption" color="muted" centered>
                {currentCode
                  ? t('terminals.mode.codeChanges', { seconds: currentCode.intervalMs / 1000 })
                  : t('terminals.mode.reconnecting')}
              </Text>
            </>
          )}
        </Column>
      </Column>
    </FullScreenLayout>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    status: { minHeight: spacing.xxl },
    codeArea: {
      flexGrow: 1,
      minHeight: CODE_SIZE_RANGE.min + spacing.xxl,
      maxHeight: CODE_SIZE_RANGE.max,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // Absolute, so that the code's size follows the area's and never the reverse.
    code: { position: 'absolute' },
    hiddenCode: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sheet,
      backgroundColor: palette.tones.amber.tint,
    },
    caption: { minHeight: 60 },
    confirmation: {
      flexDirection: 'row',
      alignSelf: 'center',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xxl,
      borderRadius: radii.round,
      backgroundColor: palette.primary,
    },
  });
