import type { me as english } from '../en/me';

export const me: typeof english = {
  settings: '设置',
  language: '语言',
  appearance: '外观',
  appearances: { system: '跟随系统', dark: '深色', light: '浅色' },
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '本机上的缓存、草稿和提醒将被清除。',
};
