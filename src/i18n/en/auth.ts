export const auth = {
  tagline: 'Your whole campus, in one place',
  schoolCode: 'School code',
  accountNo: 'Student or staff ID',
  password: 'Password',
  signIn: 'Sign in',
  signInOffline: 'You need a connection to sign in.',
  lockedCountdown: 'Too many wrong passwords. Try again in {{countdown}}.',
  errors: {
    INVALID_CREDENTIALS: 'The school code, ID or password is not right.',
    WRONG_PASSWORD: 'That password is not right.',
    ACCOUNT_LOCKED: 'Too many wrong passwords. Try again at {{lockedUntil}}.',
  },
};
