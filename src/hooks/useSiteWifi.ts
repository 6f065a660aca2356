import { useEffect, useState } from 'react';

import { watchSiteWifi } from '@/lib/site-wifi';

import { useConnectionStatus } from './useConnection';

export function useIsOnSiteWifi(): boolean {
  // The first check is asynchronous, and a local connection is nearly always over Wi-Fi.
  const [isOnSiteWifi, setIsOnSiteWifi] = useState(useConnectionStatus() === 'local');
  useEffect(() => watchSiteWifi(setIsOnSiteWifi), []);
  return isOnSiteWifi;
}
