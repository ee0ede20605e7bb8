import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { MIN_TOUCH_SIZE, radii, useStyles, type Palette } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../common';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
/** Up to 9999.99, with no leading zero. */
const AMOUNT_PATTERN = /^(0|[1-9]\d{0,3})(\.\d{0,2})?$/;

function applyKey(amount: string, key: string): string {
  if (key === 'backspace') return amount.slice(0, -1) || '0';
  const nextAmount = amount === '0' && key !== '.' ? key : amount + key;
  return AMOUNT_PATTERN.test(nextAmount) ? nextAmount : amount;
}

/** `amount` is decimal text, and "0" when empty. */
export function AmountKeypad(props: { amount: string; onChange(amount: string): void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const styles = useStyles(buildStyles);
  const keyLabels: Record<string, string> = {
    '.': t('terminals.counter.decimalPoint'),
    backspace: t('common.delete'),
  };
  const pressKey = (key: string): void => {
    haptics.trigger('selection');
    props.onChange(applyKey(props.amount, key));
  };

  return (
    <Column gap="sm" style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap="sm" align="stretch" style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() => pressKey(key)}
              style={styles.key}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.3}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    keypad: { flexGrow: 2, maxHeight: 340 },
    row: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
