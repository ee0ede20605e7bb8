import { Chat, type MessageType } from '@flyerhq/react-native-chat-ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../services/account';
import type { Outbox } from '../../services/messages';
import type { PagedQuery } from '../../services/query/usePagedQuery';
import { spacing, useStyles } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Button, Sheet } from '../common';
import { buildChatTheme } from './chatTheme';
import { MessageBubble, type BubbleContent } from './MessageBubble';

interface MessageListProps {
  history: PagedQuery<Schema<'Message'>>;
  outbox: Outbox;
}

function toChatMessage(
  id: string,
  authorId: string,
  createdAt: number,
  content: BubbleContent,
): MessageType.Text {
  return { type: 'text', id, author: { id: authorId }, createdAt, text: content.text, metadata: content };
}

/** Newest first. An own message keeps its client id as its key when the server confirms it. */
function useChatMessages({ history, outbox }: MessageListProps): MessageType.Text[] {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, getSchoolDate } = useFormatters();
  const userId = useAccount().user.id;
  const confirmedMessages = history.data ?? [];
  const lastOwnMessage = confirmedMessages.find(message => message.senderId === userId);

  const getReadCaption = ({ readAt }: Schema<'Message'>): string => {
    if (!readAt) return t('messages.sent');
    return t('messages.readAt', {
      time: getSchoolDate(readAt) === getSchoolDate() ? formatTime(readAt) : formatDateTime(readAt),
    });
  };

  return [
    ...outbox.messages.map(({ clientId, text, createdAt, isSending }) =>
      toChatMessage(clientId, userId, createdAt, {
        text,
        isOwn: true,
        hasFailed: !isSending,
        caption: isSending ? t('messages.sending') : undefined,
      }),
    ),
    ...confirmedMessages.map(message => {
      const isOwn = message.senderId === userId;
      const caption = message === lastOwnMessage ? getReadCaption(message) : undefined;
      return toChatMessage(
        isOwn ? message.clientId : message.id,
        message.senderId,
        Date.parse(message.sentAt),
        { text: message.text, isOwn, caption },
      );
    }),
  ];
}

/** chat-ui makes a bubble one accessibility element, so a screen reader cannot reach the buttons inside it. */
function FailedMessageSheet(props: { clientId: string; outbox: Outbox; onClose(): void }): ReactElement {
  const { clientId, outbox, onClose } = props;
  const { t } = useTranslation();
  const runAction = (action: (clientId: string) => void): void => {
    onClose();
    action(clientId);
  };
  return (
    <Sheet title={t('messages.notSent')} onClose={onClose}>
      <Button label={t('messages.sendAgain')} onPress={() => runAction(outbox.retry)} />
      <Button
        variant="destructive"
        label={t('messages.deleteMessage')}
        onPress={() => runAction(outbox.remove)}
      />
    </Sheet>
  );
}

export function MessageList({ history, outbox }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { user } = useAccount();
  const theme = useStyles(buildChatTheme);
  const messages = useChatMessages({ history, outbox });
  const [pressedId, setPressedId] = useState<string | null>(null);
  const loadEarlierMessages = async (): Promise<void> => {
    await history.fetchNextPage({ cancelRefetch: false });
  };
  const earlierButton = (
    <Button
      variant="link"
      label={t('messages.loadEarlier')}
      isPending={history.isFetchingNextPage}
      onPress={loadEarlierMessages}
    />
  );

  return (
    <>
      <Chat
        user={{ id: user.id }}
        messages={messages}
        theme={theme}
        customDateHeaderText={formatDateTime}
        isLastPage={!history.hasNextPage}
        onEndReached={loadEarlierMessages}
        flatListProps={{
          contentContainerStyle: styles.content,
          keyboardShouldPersistTaps: 'handled',
          ListFooterComponent: history.hasNextPage ? earlierButton : null,
        }}
        renderBubble={({ message }) => (
          <MessageBubble
            {...(message.metadata as BubbleContent)}
            onRetry={() => outbox.retry(message.id)}
            onDelete={() => outbox.remove(message.id)}
          />
        )}
        onMessagePress={({ id, metadata }) => metadata?.hasFailed && setPressedId(id)}
        // The composer is the screen's footer, which already avoids the keyboard.
        customBottomComponent={() => null}
        onSendPress={({ text }) => outbox.send(text)}
      />
      {!!pressedId && (
        <FailedMessageSheet clientId={pressedId} outbox={outbox} onClose={() => setPressedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.sm } });
