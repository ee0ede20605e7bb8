import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixedColors, radii, spacing } from '../../theme';

interface QrCodeCardProps {
  payload: string;
  /** Read by screen readers. */
  label: string;
  /** The side of the card, with its white margin. */
  size: number;
}

export function QrCodeCard({ payload, label, size }: QrCodeCardProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.card}>
      <QRCode value={payload} size={size - 2 * spacing.xl} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.white,
    alignSelf: 'center',
  },
});
