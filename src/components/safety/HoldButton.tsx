import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Easing, StyleSheet } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useDevice } from '../../device/DeviceContext';
import { fixedColors, radii, spacing, useTheme } from '../../theme';
import { Column, Icon, Text, Touchable } from '../common';

export const HOLD_DURATION_MS = 1500;
const RELEASE_DURATION_MS = 150;
const RING_SIZE = 216;
const DISC_SIZE = 180;

interface HoldButtonProps {
  isPending: boolean;
  onHoldComplete(): void;
  /** A screen reader's or switch control's activation, which cannot hold. */
  onActivate(): void;
}

export function HoldButton({ isPending, onHoldComplete, onActivate }: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { foreground, tint } = useTheme().tones.red;
  const [isHeld, setIsHeld] = useState(false);

  // `onLongPress` is cancelled when the finger moves 10 dp, which a shaking hand does.
  const completeHold = useEffectEvent((): void => {
    setIsHeld(false);
    onHoldComplete();
  });
  useEffect(() => {
    if (!isHeld) return undefined;
    haptics.trigger('selection');
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHeld, haptics]);

  const heldLabel = isHeld ? t('safety.help.keepHolding') : t('safety.help.hold');
  return (
    <AnimatedCircularProgress
      size={RING_SIZE}
      width={8}
      rotation={0}
      lineCap="round"
      fill={isHeld || isPending ? 100 : 0}
      duration={isHeld ? HOLD_DURATION_MS : RELEASE_DURATION_MS}
      easing={Easing.linear}
      tintColor={foreground}
      backgroundColor={tint}
      style={styles.ring}
    >
      {() => (
        <Touchable
          aria-label={t('safety.help.hold')}
          aria-busy={isPending}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onActivate}
          disabled={isPending}
          onPressIn={() => setIsHeld(true)}
          onPressOut={() => setIsHeld(false)}
          style={styles.disc}
        >
          <Column gap="sm" align="center">
            {isPending ? (
              <ActivityIndicator size="large" color={fixedColors.white} />
            ) : (
              <Icon name="hand-left" size={52} color="inverse" />
            )}
            <Text variant="headline" color="inverse" centered selectable={false} maxFontSizeMultiplier={1.4}>
              {isPending ? t('safety.help.sending') : heldLabel}
            </Text>
          </Column>
        </Touchable>
      )}
    </AnimatedCircularProgress>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: fixedColors.danger,
  },
});
