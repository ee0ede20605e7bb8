import { useContext, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { useActiveRollCalls, useRollCallReceipt, type ActiveRollCall } from '../../services/rollCalls';
import { fixedColors, gradients, radii, spacing, useStyles, type Palette } from '../../theme';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { LockCoverContext } from '../auth/BiometricLockGate';
import { Button, Column, Icon, Text } from '../common';
import { RollCallAnswerButtons } from '../roll-calls/RollCallAnswerButtons';
import { getRollCallGradient, getRollCallScope, getRollCallTitle } from '../roll-calls/rollCallText';

function PromptModal({ rollCall, onDismiss }: { rollCall: ActiveRollCall; onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { Gradient, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const styles = useStyles(buildStyles);
  const isCovered = useContext(LockCoverContext);
  useRollCallReceipt(rollCall);
  useEffect(() => {
    Keyboard.dismiss();
    haptics.trigger('failure');
  }, [haptics]);

  return (
    <Modal visible={!isCovered} statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <Gradient colors={gradients[getRollCallGradient(rollCall)]} direction="diagonal" style={styles.screen}>
        <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
          <View style={styles.halo}>
            <Icon name={rollCall.kind === 'emergency' ? 'warning' : 'megaphone'} size={44} color="inverse" />
          </View>
          <Column role="alert" gap="xs">
            <Text variant="headline" color="inverse" centered>
              {getRollCallTitle(rollCall)}
            </Text>
            <Text role="heading" variant="display" color="inverse" centered>
              {t('safety.rollCall.question')}
            </Text>
            <Text color="inverse" centered>
              {joinDetails(getRollCallScope(rollCall), formatTime(rollCall.startedAt))}
            </Text>
          </Column>
          {!!rollCall.message && (
            <View style={styles.message}>
              <Text variant="bodyStrong" color="inverse" centered>
                {rollCall.message}
              </Text>
            </View>
          )}
        </ScrollView>
        <View style={[styles.answers, { paddingBottom: insets.bottom + spacing.xs }]}>
          <RollCallAnswerButtons rollCallId={rollCall.id} offersSafe />
          <Button variant="link" label={t('safety.rollCall.later')} onPress={onDismiss} />
        </View>
      </Gradient>
    </Modal>
  );
}

/** Covers any screen and sheet while a student has a roll call to answer. A dismissal lasts until the next launch. */
export function RollCallPrompt(): ReactElement | null {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const rollCall = useActiveRollCalls().data?.find(
    ({ id, ownEntry }) => ownEntry?.awaitsAnswer && !dismissedIds.includes(id),
  );
  if (!rollCall) return null;
  return (
    <PromptModal
      key={rollCall.id}
      rollCall={rollCall}
      onDismiss={() => setDismissedIds([...dismissedIds, rollCall.id])}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xxl },
    halo: {
      width: 92,
      height: 92,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: fixedColors.gradientInset,
    },
    message: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: fixedColors.gradientInset },
    answers: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.card,
    },
  });
