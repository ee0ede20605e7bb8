import { ChatScreen } from '../../screens/messages/ChatScreen';
import { ComposeNoticeScreen } from '../../screens/messages/ComposeNoticeScreen';
import { NewChatScreen } from '../../screens/messages/NewChatScreen';
import { NoticeDetailScreen } from '../../screens/messages/NoticeDetailScreen';
import { UnreadRecipientsScreen } from '../../screens/messages/UnreadRecipientsScreen';
import type { NotificationTargets } from '../types';

export const messageScreens = {
  NoticeDetail: NoticeDetailScreen,
  ComposeNotice: ComposeNoticeScreen,
  UnreadRecipients: UnreadRecipientsScreen,
  NewChat: NewChatScreen,
  Chat: ChatScreen,
};

export const messageNotificationTargets: NotificationTargets = {
  noticePublished: noticeId => ({ name: 'NoticeDetail', params: { noticeId } }),
  noticeReminder: noticeId => ({ name: 'NoticeDetail', params: { noticeId } }),
  messageReceived: userId => ({ name: 'Chat', params: { userId } }),
};
