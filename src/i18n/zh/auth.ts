import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: '整个校园，尽在掌中',
  schoolCode: '学校代码',
  accountNo: '学号或工号',
  password: '密码',
  signIn: '登录',
  signInOffline: '登录需要联网。',
  lockedCountdown: '密码错误次数过多，请在 {{countdown}} 后重试。',
  errors: {
    INVALID_CREDENTIALS: '学校代码、账号或密码不正确。',
    WRONG_PASSWORD: '密码不正确。',
    ACCOUNT_LOCKED: '密码错误次数过多，请于 {{lockedUntil}} 后重试。',
  },
};
