export const auth = {
  tagline: 'Your whole campus, in one place',
  schoolCode: 'School code',
  accountNo: 'Student or staff ID',
  password: 'Password',
  signIn: 'Sign in',
  signInOffline: 'You need a connection to sign in.',
  lockedCountdown: 'Too many wrong passwords. Try again in {{countdown}}.',
  forgotPassword: 'Forgot password?',
  haveActivationCode: 'I have an activation code',
  newPassword: 'New password',
  newPasswordHint: 'At least {{minLength}} characters.',
  newPasswordTooShort: 'Use at least {{minLength}} characters.',
  activation: {
    title: 'Activate your account',
    message: 'Enter the code from your school, then choose a password.',
    code: 'Activation code',
    codeIncomplete: 'The code has 12 letters and digits.',
    submit: 'Activate and sign in',
  },
  reset: {
    title: 'Forgot your password?',
    message: 'Ask your school’s administrators for a code that lets you choose a new one.',
    submit: 'Send request',
    sentTitle: 'Request sent',
    sentMessage:
      'If that account exists, its administrators have been told. Go to the school office with your ID to collect an activation code, then choose a new password here.',
    backToSignIn: 'Back to sign-in',
  },
  lock: {
    title: 'Campanile is locked',
    message: 'Unlock to continue as {{name}}.',
    prompt: 'Unlock Campanile',
    unlock: 'Unlock',
    failed: 'That did not work. Try again, or use your password.',
  },
  usePassword: 'Use password',
  useSensor: { faceId: 'Use Face ID', touchId: 'Use Touch ID', generic: 'Use fingerprint or face' },
  errors: {
    INVALID_CREDENTIALS: 'The school code, ID or password is not right.',
    INVALID_ACTIVATION_CODE:
      'That code does not match this school code and ID, or it has expired or been used. Check all three, or ask your school for a new code.',
    WRONG_PASSWORD: 'That password is not right.',
    BIOMETRIC_PROOF_INVALID:
      'Your face or fingerprint could not be confirmed. Use your password. If it keeps happening, turn biometric unlock off and on again in Me.',
    BIOMETRIC_NOT_ENROLLED: 'Biometric unlock is not set up on this phone. Use your password.',
    ACCOUNT_LOCKED: 'Too many wrong passwords. Try again at {{lockedUntil}}.',
  },
  notificationKinds: {
    passwordResetRequested: { title: 'Forgotten password', body: '{{name}} needs an activation code.' },
  },
};
