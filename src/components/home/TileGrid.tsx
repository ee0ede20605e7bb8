import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';

/** Two equal columns, or one when the text is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const isSingleColumn = useIsLargeText();
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), tile => (
        <View style={[styles.cell, isSingleColumn && styles.wideCell]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', flexGrow: 1, padding: spacing.md / 2 },
  wideCell: { width: '100%' },
});
