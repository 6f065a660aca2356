import { Board } from './Board';
import { SetupScreen } from './components/SetupScreen';
import { Stage } from './components/Stage';
import { useBoxTime } from './hooks/useBoxTime';
import { useDisplayData } from './hooks/useDisplayData';
import { TV_TEXT } from './locales/text';

// Picks up a changed box address and the replacement of an expired code.
const INVITATION_POLL_INTERVAL_MS = 30_000;

export function App() {
  const now = useBoxTime();
  const box = useDisplayData('/display/box', ['Box']);
  const invitation = useDisplayData(
    '/display/invitation',
    ['JoinCode'],
    INVITATION_POLL_INTERVAL_MS,
  )?.invitation;
  if (!box) return null;

  const isInvitationShown =
    invitation && now < Date.parse(invitation.shownOnTvUntil ?? invitation.expiresAt);
  return (
    <Stage language={box.tvLang}>
      {isInvitationShown ? (
        <SetupScreen invitation={invitation} text={TV_TEXT[box.tvLang]} />
      ) : (
        <Board box={box} />
      )}
    </Stage>
  );
}
