import { memo } from 'react';

import { useDisplayData } from '../hooks/useDisplayData';
import { useSite } from '../site';
import styles from './Footer.module.css';
import { StatusChip } from './StatusChip';
import { Ticker } from './Ticker';

export const Footer = memo(function Footer() {
  const { text } = useSite();
  const messages =
    useDisplayData('/display/tickers', ['Ticker'])?.items.map((ticker) => ticker.text) ?? [];
  return (
    <div className={styles.footer}>
      <StatusChip />
      {messages.length > 0 ? (
        <Ticker messages={messages} />
      ) : (
        <Ticker messages={[text.silencePhones]} isStillIfShort />
      )}
    </div>
  );
});
