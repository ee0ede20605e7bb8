import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors, spacing, useStyles, type Palette } from '../../theme';
import { Button, Column, Icon, Row, Text } from '../common';

export interface BubbleContent {
  text: string;
  isOwn: boolean;
  /** "Sending…", "Sent" or "Read 07:56". */
  caption?: string;
  hasFailed?: boolean;
}

interface MessageBubbleProps extends BubbleContent {
  onRetry(): void;
  onDelete(): void;
}

export function MessageBubble({
  text,
  isOwn,
  caption,
  hasFailed,
  onRetry,
  onDelete,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        <Text
          selectable={!hasFailed}
          aria-label={isOwn ? t('messages.ownPreview', { text }) : undefined}
          color={isOwn ? 'inverse' : 'default'}
        >
          {text}
        </Text>
      </View>
      {!!caption && (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      )}
      {hasFailed && (
        <Row wrap justify="flex-end">
          <Row gap="xs">
            <Icon name="alert-circle" size={16} color="red" />
            <Text role="alert" variant="captionStrong" color="red">
              {t('messages.notSent')}
            </Text>
          </Row>
          <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />
          <Button variant="link" label={t('common.delete')} onPress={onDelete} />
        </Row>
      )}
    </Column>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 18 },
    own: { borderBottomRightRadius: spacing.xs, backgroundColor: fixedColors.selected },
    received: {
      borderBottomLeftRadius: spacing.xs,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
