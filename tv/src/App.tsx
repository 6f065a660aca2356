import { Board } from './board/Board';
import { BoardProvider } from './board/BoardProvider';
import { Stage } from './components/Stage';
import { useDisplaySettings } from './hooks/display-queries';
import { useBoxTime } from './hooks/useBoxTime';
import { useDisplayData } from './hooks/useDisplayData';
import { SetupScreen } from './setup/SetupScreen';

// Picks up a changed box address and the replacement of an expired code.
const INVITATION_POLL_INTERVAL_MS = 30_000;

// A constant element, which App's own render each second leaves alone.
const board = (
  <BoardProvider>
    <Board />
  </BoardProvider>
);

export function App() {
  const now = useBoxTime();
  const theme = useDisplaySettings()?.theme;
  const invitation = useDisplayData(
    '/display/invitation',
    ['JoinCode'],
    INVITATION_POLL_INTERVAL_MS,
  )?.invitation;
  const isInvitationShown =
    invitation && now < Date.parse(invitation.shownOnTvUntil ?? invitation.expiresAt);
  return (
    <Stage theme={theme}>
      {isInvitationShown ? <SetupScreen invitation={invitation} /> : board}
    </Stage>
  );
}
