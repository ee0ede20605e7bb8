import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { radii, spacing, useStyles, useTheme, type Palette } from '../../theme';
import { Card, getContentColor, Icon, Row, Text, Touchable, type ContentColor } from '../common';
import {
  formatWithinLimits,
  parseTemperature,
  stepTemperature,
  validateTemperature,
  type TemperatureError,
  type TemperatureLimits,
} from './temperature';
import { TemperatureScale } from './TemperatureScale';

interface TemperatureCardProps {
  inputRef: Ref<TextInput>;
  text: string;
  limits: TemperatureLimits;
  error: TemperatureError | null;
  onChangeText(text: string): void;
}

function StepButton({ direction, onPress }: { direction: 1 | -1; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={direction > 0 ? t('health.increase') : t('health.decrease')}
      onPress={onPress}
      style={styles.stepButton}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={24} />
    </Touchable>
  );
}

export function TemperatureCard({
  inputRef,
  text,
  limits,
  error,
  onChangeText,
}: TemperatureCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const styles = useStyles(buildStyles);
  const { haptics } = useDevice();
  const validTempC = validateTemperature(text, limits) ? null : parseTemperature(text);
  const valueColor: ContentColor =
    validTempC !== null && validTempC >= limits.feverTempC ? 'amber' : 'default';
  const color = error ? 'red' : valueColor;

  const selectText = (nextText: string): void => {
    if (nextText === text) return;
    haptics.trigger('selection');
    onChangeText(nextText);
  };

  return (
    <Card style={[styles.card, error && styles.invalid]}>
      <Text variant="caption" color="muted" centered>
        {t('health.temperature')}
      </Text>
      <Row gap="none" justify="space-between">
        <StepButton direction={-1} onPress={() => selectText(stepTemperature(text, -1, limits))} />
        <Row gap="none" align="flex-end">
          <TextInput
            ref={inputRef}
            aria-label={t('health.temperature')}
            value={text}
            onChangeText={onChangeText}
            placeholder="--.-"
            placeholderTextColor={palette.mutedText}
            inputMode="decimal"
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            maxLength={5}
            maxFontSizeMultiplier={1}
            selectTextOnFocus
            style={[styles.input, { color: getContentColor(palette, color) }]}
          />
          <Text variant="figure" color={color} maxFontSizeMultiplier={1} style={styles.unit}>
            °C
          </Text>
        </Row>
        <StepButton direction={1} onPress={() => selectText(stepTemperature(text, 1, limits))} />
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="red" centered>
          {t(`health.temperatureErrors.${error}`, {
            min: limits.minTempC.toFixed(1),
            max: limits.maxTempC.toFixed(1),
          })}
        </Text>
      )}
      <TemperatureScale
        tempC={validTempC}
        limits={limits}
        onChange={tempC => selectText(formatWithinLimits(tempC, limits))}
      />
    </Card>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.xs, padding: spacing.lg },
    invalid: { borderColor: palette.tones.red.foreground },
    stepButton: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: palette.raised,
    },
    input: {
      width: 124,
      height: 68,
      padding: 0,
      fontSize: 52,
      fontWeight: '800',
      fontVariant: ['tabular-nums'],
      letterSpacing: -1.5,
      textAlign: 'center',
    },
    unit: { marginBottom: 10 },
  });
