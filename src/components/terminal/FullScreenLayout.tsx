import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { Column, IconButton } from '../common';

interface FullScreenLayoutProps {
  onClose?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen without a title bar. It needs no navigator, so terminal mode can use it. */
export function FullScreenLayout({ onClose, footer, children }: FullScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useTheme().background }]}>
      {onClose && (
        <View style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      )}
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
      {!!footer && <Column style={[styles.column, styles.footer]}>{footer}</Column>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { alignItems: 'flex-start', padding: spacing.sm },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.lg },
  footer: { paddingBottom: spacing.lg },
});
