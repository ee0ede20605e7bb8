import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store';
import { setChatText } from '../../store/slices/draftsSlice';
import { fixedColors, MIN_TOUCH_SIZE, radii, spacing, useStyles, useTheme, type Palette } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';

/** The character count appears from this share of the limit on. */
const COUNTER_THRESHOLD = 0.9;
const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 2;

interface MessageComposerProps {
  peerId: string;
  maxLength: number;
  /** The text is cleared when the message enters the outbox, so a blocked send keeps it. */
  onSend(text: string): void;
}

export function MessageComposer({ peerId, maxLength, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.drafts.chatTexts[peerId] ?? '');
  const { fontScale } = useWindowDimensions();
  // A multiline input can keep its grown height when its value is cleared.
  const emptyStyle = { height: LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + 2 * spacing.md };
  const isEmpty = text.trim() === '';

  return (
    <>
      {text.length >= maxLength * COUNTER_THRESHOLD && (
        <Text variant="small" color="muted">
          {t('messages.characterCount', { length: text.length, maxLength })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('messages.placeholder')}
          placeholder={t('messages.placeholder')}
          placeholderTextColor={palette.mutedText}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={maxLength}
          value={text}
          onChangeText={nextText => dispatch(setChatText({ peerId, text: nextText }))}
          style={[styles.input, text === '' && emptyStyle]}
        />
        <Touchable
          aria-label={t('messages.send')}
          disabled={isEmpty}
          onPress={() => onSend(text.trim())}
          style={[styles.sendButton, isEmpty && styles.disabled]}
        >
          <Icon name="arrow-up" size={22} color="inverse" />
        </Touchable>
      </Row>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 128,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: MIN_TOUCH_SIZE / 2,
      fontSize: 15,
      color: palette.text,
      backgroundColor: palette.raised,
    },
    sendButton: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: fixedColors.selected,
    },
    disabled: { opacity: 0.45 },
  });
