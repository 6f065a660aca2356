import { useSyncExternalStore } from 'react';

import { isConnected, subscribeToConnection } from '../api/synchronization';
import { useSite } from '../site';
import styles from './Header.module.css';

/** Marks a follower TV. It is crossed out while the main box is unreachable. */
export function MainBoxIcon() {
  const { text } = useSite();
  const isReachable = useSyncExternalStore(subscribeToConnection, isConnected);
  return (
    <svg
      className={styles.mainBoxIcon}
      viewBox="0 0 48 48"
      role="img"
      aria-label={isReachable ? text.mainBoxConnected : text.mainBoxUnreachable}
    >
      <rect x={5} y={28} width={38} height={14} rx={4} />
      <path d="M12,35h1M19,35h1M18,21a9,9 0 0 1 12,0M12,14a18,18 0 0 1 24,0" />
      {!isReachable && <path d="M6,5L42,45" stroke="#FF5A5F" strokeWidth={5} />}
    </svg>
  );
}
