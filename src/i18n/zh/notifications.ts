import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '提醒',
  settings: '提醒设置',
  all: '全部',
  unread: '未读',
  markAllRead: '全部标为已读',
  genericTitle: 'Campanile 有新消息',
  empty: {
    all: { title: '暂无提醒', message: '审批结果、通知和警报会显示在这里。' },
    unread: { title: '没有未读提醒', message: '所有提醒都已读完。' },
  },
  blockedShort: '本机已关闭通知，请在系统设置中开启。',
  blockedTitle: '本机已关闭通知',
  blockedMessage: '安全警报和其他消息只会显示在 Campanile 内。',
  allow: '允许通知',
  alwaysOn: '始终开启',
  notifyMe: '接收以下提醒',
  mutedHint: '关闭的类别仍会出现在提醒列表中。紧急通知始终会送达。',
  closedAppHint: 'Campanile 未打开时，提醒可能延迟 15 分钟甚至更久。',
  sendTest: '发送测试提醒',
  testSent: '测试提醒已发送',
  categories: {
    safety: { name: '安全', description: '警报、求助和点名' },
    notices: { name: '通知公告', description: '来自学校和老师' },
    messages: { name: '聊天', description: '新消息' },
    bookings: { name: '预约', description: '提醒和变更' },
    approvals: { name: '申请', description: '待审批和审批结果' },
    health: { name: '健康打卡', description: '每日提醒' },
    dorm: { name: '宿舍', description: '晚间签到' },
    card: { name: '一卡通', description: '充值和余额不足' },
    account: { name: '账号', description: '密码和安全' },
  },
  notificationKinds: {
    test: { title: '测试提醒', body: 'Campanile 的提醒可以正常送达。' },
  },
};
