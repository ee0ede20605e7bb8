import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { gradients, PaletteContext, signInPalette, spacing } from '../../theme';
import { KeyboardAvoider } from '../common';

interface AuthLayoutProps {
  align?: 'center' | 'top';
  children: ReactNode;
}

/** The violet frame of the signed-out screens. Common components inside it take the sign-in palette. */
export function AuthLayout({ align = 'center', children }: AuthLayoutProps): ReactElement {
  const { Gradient } = useDevice();
  return (
    <PaletteContext value={signInPalette}>
      <StatusBar barStyle="light-content" />
      <Gradient colors={gradients.signIn} direction="vertical" style={styles.fill}>
        <KeyboardAvoider style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, align === 'center' && styles.centered]}
            >
              {children}
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoider>
      </Gradient>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xxl },
  centered: { justifyContent: 'center' },
});
