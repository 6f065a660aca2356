import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import { biometrics } from '@/services/native/biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with sensor %s and enrolment %s, availability is %s',
  async (hasSensor, isEnrolled, expected) => {
    jest.mocked(hasHardwareAsync).mockResolvedValue(hasSensor);
    jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);

    expect(await biometrics.isAvailable()).toBe(expected);
  },
);

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
] as const)('the result %j unlocks: %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await biometrics.authenticate('Unlock', 'Use PIN')).toBe(expected);
});
