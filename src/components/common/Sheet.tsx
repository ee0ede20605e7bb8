import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { Text } from './Text';

function SheetBackdrop(props: BottomSheetBackdropProps & { pressBehavior: 'none' | 'close' }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.close')}
    />
  );
}

interface SheetProps {
  title?: string;
  /** The user dismissed the sheet. The caller stops rendering it. */
  onClose(): void;
  children: ReactNode;
  /** Tall and not scrolling, for a child that scrolls by itself, such as `BottomSheetFlatList`. */
  containsList?: boolean;
  /** Ignores a swipe and a press on the backdrop, so that only a button discards what was typed. */
  hasUnsavedText?: boolean;
}

const LIST_SNAP_POINTS = ['85%'];

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet onClose={…}>…</Sheet>}`. */
export function Sheet({ title, onClose, children, containsList, hasUnsavedText }: SheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A sheet is drawn above the navigator, so it would cover a screen that a notification opens.
  const screenNavigation = useContext(NavigationContext);
  useEffect(() => screenNavigation?.addListener('blur', () => modal.current?.dismiss()), [screenNavigation]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} pressBehavior={hasUnsavedText ? 'none' : 'close'} />
    ),
    [hasUnsavedText],
  );

  const heading = !!title && (
    <Text role="heading" variant="headline" style={containsList && styles.listTitle}>
      {title}
    </Text>
  );
  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports a dismissal after an unmount, when the ref is already null.
      onDismiss={() => modal.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!containsList}
      snapPoints={containsList ? LIST_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedText}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {containsList ? (
        <>
          {heading}
          {children}
        </>
      ) : (
        <BottomSheetScrollView
          accessibilityViewIsModal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {heading}
          {children}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    background: {
      borderRadius: radii.sheet,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
      backgroundColor: palette.card,
    },
    handle: { width: 40, backgroundColor: palette.mutedText, opacity: 0.5 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    listTitle: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  });
