export const me = {
  settings: 'Settings',
  language: 'Language',
  appearance: 'Appearance',
  appearances: { system: 'System', dark: 'Dark', light: 'Light' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your saved screens, drafts and reminders are removed from this phone.',
};
