import type { lock as source } from '../ms/lock';
import type { Translation } from '../types';

export const lock: Translation<typeof source> = {
  createTitle: 'Set a PIN',
  createMessage: 'Choose 6 digits to open Tabuh.',
  repeatTitle: 'Repeat the PIN',
  repeatMessage: 'Enter the same 6 digits.',
  mismatch: 'The PINs differ. Please start again.',
  enterTitle: 'Enter your PIN',
  currentTitle: 'Current PIN',
  currentMessage: 'Enter it first to change it.',
  newTitle: 'New PIN',
  digitCount: '%{entered} of 6 digits',
  wrongPin: {
    one: 'Wrong PIN. 1 attempt left.',
    other: 'Wrong PIN. %{count} attempts left.',
  },
  lockedOut: {
    one: 'Too many attempts. Wait 1 second.',
    other: 'Too many attempts. Wait %{count} seconds.',
  },
  forgot: 'Forgot your PIN?',
  forgotMessage:
    'Sign this phone out, then join again with a new code from the Administrator. If you are the only Administrator, have the recovery key ready first. Nothing on the TV box is lost.',
  forgotConfirm: 'Sign out and join again',
  biometrics: 'Fingerprint',
  biometricsPrompt: 'Unlock Tabuh',
  usePin: 'Use PIN',
  useBiometrics: 'Unlock with fingerprint or face',
  biometricsOfferTitle: 'Unlock with fingerprint or face?',
  biometricsOfferMessage: 'Your PIN will still work.',
  biometricsAccept: 'Yes, use it',
  biometricsDecline: 'PIN only',
  settingsTitle: 'App lock',
  timeout: 'Ask for the PIN',
  timeoutHint: 'Counted from when you leave the app.',
  afterMinutes: {
    one: 'After 1 minute',
    other: 'After %{count} minutes',
  },
  off: 'Never',
  change: 'Change PIN',
  changed: 'PIN changed',
};
