import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsScreenVisible } from '../../components/auth/useIsScreenVisible';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { MessageList } from '../../components/chat/MessageList';
import {
  Avatar,
  Banner,
  Column,
  ErrorBanner,
  getVisibleData,
  QueryFallback,
  Row,
  ScreenContent,
  ScreenLayout,
  StaleDataBanner,
  StatusView,
  Text,
} from '../../components/common';
import { ApiError } from '../../services/api/errors';
import { useMessageReadReceipt, useMessages, useOutbox, useThread } from '../../services/messages';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

function ChatTitle({ thread: { peer, sharedClassNames } }: { thread: Schema<'Thread'> }): ReactElement {
  const { t } = useTranslation();
  const isClassTeacher = peer.role === 'teacher' && sharedClassNames.length > 0;
  return (
    <Row gap="sm">
      <Avatar name={peer.name} size={36} />
      <Column gap="none" fill>
        <Text role="heading" variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {peer.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {joinDetails(
            isClassTeacher ? t('messages.classTeacher') : t(`common.roles.${peer.role}`),
            ...sharedClassNames,
          )}
        </Text>
      </Column>
    </Row>
  );
}

function ChatContent({ peerId }: { peerId: string }): ReactElement {
  const { t } = useTranslation();
  const threadQuery = useThread(peerId);
  const history = useMessages(peerId);
  const thread = getVisibleData(threadQuery);
  const messages = getVisibleData(history);
  const outbox = useOutbox(peerId, messages);

  const isVisible = useIsScreenVisible();
  const lastUnreadMessage = messages?.find(message => message.senderId === peerId && !message.readAt);
  useMessageReadReceipt(peerId, isVisible ? lastUnreadMessage?.id : undefined);

  if (!thread || !messages) {
    const refetch = (): Promise<unknown> => Promise.all([threadQuery.refetch(), history.refetch()]);
    return (
      <ScreenLayout title={thread ? <ChatTitle thread={thread} /> : t('messages.chat')}>
        <ScreenContent>
          <QueryFallback query={{ ...(thread ? history : threadQuery), refetch }} skeleton="cards" />
        </ScreenContent>
      </ScreenLayout>
    );
  }

  const footer = thread.canSend ? (
    <>
      {outbox.error instanceof ApiError && <ErrorBanner error={outbox.error} />}
      <MessageComposer peerId={peerId} maxLength={thread.maxMessageLength} onSend={outbox.send} />
    </>
  ) : (
    <Banner tone="neutral" icon="lock-closed-outline" message={t('messages.closed')} />
  );
  return (
    <ScreenLayout title={<ChatTitle thread={thread} />} footer={footer}>
      {messages.length + outbox.messages.length > 0 ? (
        <MessageList history={history} outbox={outbox} />
      ) : (
        <ScreenContent>
          <StatusView
            icon="chatbubbles"
            tone="blue"
            title={t('messages.noMessages')}
            message={t('messages.noMessagesMessage', { name: thread.peer.name })}
          />
        </ScreenContent>
      )}
      <Column style={styles.banner}>
        <StaleDataBanner query={history} />
      </Column>
    </ScreenLayout>
  );
}

export function ChatScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  // A notification from another user replaces the params of the open screen.
  return <ChatContent key={route.params.userId} peerId={route.params.userId} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs } });
