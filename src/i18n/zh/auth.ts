import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: '整个校园，尽在掌中',
  schoolCode: '学校代码',
  accountNo: '学号或工号',
  password: '密码',
  signIn: '登录',
  signInOffline: '登录需要联网。',
  lockedCountdown: '密码错误次数过多，锁定还剩 {{countdown}}。',
  forgotPassword: '忘记密码？',
  haveActivationCode: '我有激活码',
  newPassword: '新密码',
  newPasswordHint: '至少 {{minLength}} 个字符。',
  newPasswordTooShort: '请至少输入 {{minLength}} 个字符。',
  activation: {
    title: '激活账号',
    message: '输入学校发给你的激活码，然后设置密码。',
    code: '激活码',
    codeIncomplete: '激活码由 12 位字母和数字组成。',
    submit: '激活并登录',
  },
  reset: {
    title: '忘记密码了？',
    message: '向学校管理员申请激活码，即可设置新密码。',
    submit: '提交申请',
    sentTitle: '申请已提交',
    sentMessage: '如果该账号存在，管理员已收到通知。请携带证件到学校办公室领取激活码，再回到这里设置新密码。',
    backToSignIn: '返回登录',
  },
  lock: {
    title: 'Campanile 已锁定',
    message: '解锁后以{{name}}的身份继续。',
    prompt: '解锁 Campanile',
    unlock: '解锁',
    failed: '验证未通过。请重试，或使用密码。',
  },
  usePassword: '使用密码',
  useSensor: { faceId: '使用面容 ID', touchId: '使用触控 ID', generic: '使用指纹或面容' },
  errors: {
    INVALID_CREDENTIALS: '学校代码、账号或密码不正确。',
    INVALID_ACTIVATION_CODE:
      '激活码与学校代码、账号不匹配，或已过期、已使用。请逐项核对，或向学校申请新的激活码。',
    WRONG_PASSWORD: '密码不正确。',
    BIOMETRIC_PROOF_INVALID:
      '无法验证面容或指纹，请使用密码。如果反复出现，请在“我的”中关闭并重新开启生物识别解锁。',
    BIOMETRIC_NOT_ENROLLED: '本机尚未开启生物识别解锁，请使用密码。',
    ACCOUNT_LOCKED: '密码错误次数过多，请于 {{lockedUntil}} 后重试。',
  },
  notificationKinds: {
    passwordResetRequested: { title: '忘记密码', body: '{{name}}需要激活码。' },
  },
};
