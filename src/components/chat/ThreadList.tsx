import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../services/account';
import { useThreads } from '../../services/messages';
import { useAppSelector } from '../../store';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { Avatar, Column, CountBadge, QueryList, Row, Text, Touchable } from '../common';
import { useListTime } from '../../utils/useListTime';

function ThreadRow({
  thread: { peer, lastMessage, unreadCount },
}: {
  thread: Schema<'ThreadSummary'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatListTime = useListTime();
  const hasUnsentMessage = useAppSelector(state =>
    state.drafts.outgoingMessages.some(message => message.recipientId === peer.id),
  );
  const { senderId, text, sentAt } = lastMessage;

  return (
    <Touchable onPress={() => navigation.navigate('Chat', { userId: peer.id })} style={styles.row}>
      <Avatar name={peer.name} size={44} />
      <Column gap="none" fill>
        <Row justify="space-between">
          <Text variant="bodyStrong" numberOfLines={1}>
            {peer.name}
          </Text>
          <Text variant="small" color="muted" style={styles.fixed}>
            {formatListTime(sentAt)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="caption" color={unreadCount > 0 ? 'default' : 'muted'} numberOfLines={1}>
            {senderId === peer.id ? text : t('messages.ownPreview', { text })}
          </Text>
          {hasUnsentMessage && (
            <Text variant="smallStrong" color="red" style={styles.fixed}>
              {t('messages.notSent')}
            </Text>
          )}
          {unreadCount > 0 && (
            <View aria-label={t('messages.unreadCount', { total: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

export function ThreadList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useAccount().user.role === 'student' ? 'student' : 'teacher';
  const query = useThreads();
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={thread => thread.peer.id}
      renderItem={thread => <ThreadRow thread={thread} />}
      empty={{
        icon: 'chatbubbles',
        tone: 'blue',
        title: t('messages.noChats'),
        message: t(`messages.noChatsMessages.${role}`),
        action: { label: t('messages.startChat'), onPress: () => navigation.navigate('NewChat') },
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fixed: { flexShrink: 0 },
});
