import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing, useStyles, type Palette } from '../../theme';
import { IconButton } from './Button';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Text } from './Text';

interface ScreenLayoutProps {
  /** A string, or an element that replaces the title. */
  title: string | ReactElement;
  /** `tab` has a large title and no back button. */
  variant?: 'stack' | 'tab';
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** Stays above the keyboard and the gesture bar. For the screen's main buttons. */
  footer?: ReactNode;
  /** `ScreenContent`, `QueryContent` or `QueryList`, and any sheets. */
  children: ReactNode;
}

export function ScreenLayout({
  title,
  variant = 'stack',
  actions,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';
  const bottomInset = isTab ? 0 : insets.bottom;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoider keyboardVerticalOffset={-bottomInset} style={[styles.screen, safeArea]}>
      <View style={[styles.header, isTab ? styles.tabHeader : styles.stackHeader]}>
        {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
        <View style={styles.fill}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={isTab ? 'title' : 'headline'}
              centered={!isTab}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {!!footer && <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>}
    </KeyboardAvoider>
  );
}

/** Scrolling content with the screen's gutters and the standard gap between children. */
export function ScreenContent(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactElement {
  const styles = useStyles(buildStyles);
  return <ScrollView {...props} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    fill: { flex: 1 },
    header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
    stackHeader: { borderBottomWidth: 1, borderColor: palette.border },
    tabHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm },
    actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.xxl,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
