import { useClockStatus } from '@/hooks/useBoxClock';

import { ClockBanner } from './ClockBanner';
import { ExpiryBanner } from './ExpiryBanner';

export function PrayerBanners() {
  // The days remaining mean nothing while the box does not know the date.
  const isClockTrusted = useClockStatus()?.isTrusted ?? true;
  return (
    <>
      <ClockBanner />
      {isClockTrusted && <ExpiryBanner />}
    </>
  );
}
