import { Redirect } from 'expo-router';
import { useState } from 'react';

import { SiteSetupScreen } from '@/components/join/SiteSetupScreen';
import { PinSetupScreen } from '@/components/lock/PinSetupScreen';
import { LocationSetupScreen } from '@/components/prayer/LocationSetupScreen';
import { ConnectionScreen } from '@/components/settings/ConnectionScreen';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useLiveNotices } from '@/hooks/useLiveNotices';
import { useUploadRelease } from '@/hooks/useRecordings';
import { SessionContext, useSessionQuery } from '@/hooks/useSession';
import { useUrgentNotices } from '@/hooks/useUrgentNotices';
import { useSessionStore } from '@/stores/session';

import { ScreenStack } from './ScreenStack';

function SiteScreens() {
  useUrgentNotices();
  useLiveNotices();
  useUploadRelease();
  return <ScreenStack />;
}

function SetupGate({ needsSetup }: { needsSetup: boolean }) {
  const [needsLocation, setNeedsLocation] = useState(false);
  if (needsSetup) return <SiteSetupScreen onSubmit={() => setNeedsLocation(true)} />;
  if (needsLocation) return <LocationSetupScreen onDone={() => setNeedsLocation(false)} />;
  return <SiteScreens />;
}

function EnrolledScreens() {
  const query = useSessionQuery();
  const status = useConnectionStatus();
  const session = query.data;
  if (!session) {
    if (status === 'offline' || status === 'identityChanged') return <ConnectionScreen isRoot />;
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const needsSetup = session.box.name === '' && session.permissions.includes('manageBox');
  return (
    <SessionContext value={session}>
      <SetupGate needsSetup={needsSetup} />
    </SessionContext>
  );
}

/** Leads through join, PIN and site set-up before any screen with site data. */
export function SessionGate() {
  const isEnrolled = useSessionStore((session) => session.enrollment !== null);
  const hasPin = useSessionStore((session) => session.appLock !== null);
  if (!isEnrolled) return <Redirect href="/join" />;
  return hasPin ? <EnrolledScreens /> : <PinSetupScreen />;
}
