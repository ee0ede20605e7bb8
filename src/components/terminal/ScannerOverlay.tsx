import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkPalette, fixedColors, PaletteContext, spacing } from '../../theme';
import { Column, Row } from '../common';

const VIEWFINDER_SIZE = 250;
const CORNER_WIDTH = 4;
const CORNER_RADIUS = 8;

interface ScannerOverlayProps {
  header: ReactNode;
  /** Below the viewfinder. */
  children: ReactNode;
  footer: ReactNode;
  isPending: boolean;
}

/** Masks the camera outside the viewfinder. Its content is dark in both themes. */
export function ScannerOverlay({ header, children, footer, isPending }: ScannerOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <PaletteContext value={darkPalette}>
      <View style={styles.overlay}>
        <View style={[styles.mask, styles.top, { paddingTop: insets.top + spacing.sm }]}>
          <Row gap="xs">{header}</Row>
        </View>
        <View style={styles.middle}>
          <View style={styles.mask} />
          <View style={[styles.viewfinder, isPending && styles.dimmed]}>
            {[styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map((corner, index) => (
              <View key={index} style={[styles.corner, corner]} />
            ))}
            {isPending && <ActivityIndicator size="large" color={fixedColors.white} />}
          </View>
          <View style={styles.mask} />
        </View>
        <Column
          justify="space-between"
          style={[styles.mask, styles.bottom, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Column aria-live="polite">{children}</Column>
          {footer}
        </Column>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  mask: { flex: 1, backgroundColor: fixedColors.scrim, pointerEvents: 'box-none' },
  top: { minHeight: 96, paddingHorizontal: spacing.sm },
  middle: { flexDirection: 'row', height: VIEWFINDER_SIZE, flexShrink: 1, pointerEvents: 'none' },
  bottom: { flex: 1.25, minHeight: 190, paddingTop: spacing.xxl, paddingHorizontal: spacing.xxl },
  viewfinder: { width: VIEWFINDER_SIZE, alignItems: 'center', justifyContent: 'center' },
  dimmed: { backgroundColor: fixedColors.scrim },
  corner: { position: 'absolute', width: 40, height: 40, borderColor: fixedColors.emerald },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
