import { getServices } from '@/services';
import { useConnectionStore } from '@/stores/connection';

/**
 * Calls listener now and after each change, with whether the phone reaches the box directly over
 * Wi-Fi. Returns a function that removes it.
 */
export function watchSiteWifi(listener: (isOnSiteWifi: boolean) => void): () => void {
  const { network } = getServices();
  let latestCheckNumber = 0;

  async function checkNetwork(): Promise<void> {
    const checkNumber = ++latestCheckNumber;
    const isOnWifi = await network.isOnWifi();
    if (checkNumber !== latestCheckNumber) return;
    listener(isOnWifi && useConnectionStore.getState().status === 'local');
  }

  const subscriptions = [
    network.subscribe(checkNetwork),
    useConnectionStore.subscribe(checkNetwork),
  ];
  void checkNetwork();
  return () => {
    latestCheckNumber++;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
