import { Board } from './Board';
import { SetupScreen } from './setup/SetupScreen';
import { Stage } from './components/Stage';
import { useBoxTime } from './hooks/useBoxTime';
import { useDisplayData } from './hooks/useDisplayData';

// Picks up a changed box address and the replacement of an expired code.
const INVITATION_POLL_INTERVAL_MS = 30_000;

export function App() {
  const now = useBoxTime();
  const box = useDisplayData('/display/box', ['Box']);
  const settings = useDisplayData('/display/settings', ['DisplaySettings', 'Theme']);
  const prayerSchedule = useDisplayData('/display/prayer', ['PrayerSettings']);
  const invitation = useDisplayData(
    '/display/invitation',
    ['JoinCode'],
    INVITATION_POLL_INTERVAL_MS,
  )?.invitation;
  if (!box || !settings) return null;

  const isInvitationShown =
    invitation && now < Date.parse(invitation.shownOnTvUntil ?? invitation.expiresAt);
  return (
    <Stage
      box={box}
      theme={settings.theme}
      is24Hour={prayerSchedule?.settings.uses24HourClock ?? false}
    >
      {isInvitationShown ? <SetupScreen invitation={invitation} /> : <Board box={box} />}
    </Stage>
  );
}
