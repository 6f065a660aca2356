import { QRCodeSVG } from 'qrcode.react';

import type { Schemas } from '@core/api/types';
import { formatCode, formatFingerprint } from '@core/text/codes';

import logoUrl from '../assets/logo.svg';
import { Star } from '../components/Star';
import { useSite } from '../site';
import { Arch } from '../themes/mihrab/Arch';
import styles from './SetupScreen.module.css';

const ARCH_SIZES = {
  landscape: { width: 940, height: 1080 },
  portrait: { width: 1080, height: 1000 },
};

export function SetupScreen({ invitation }: { invitation: Schemas['Invitation'] }) {
  const { text, orientation } = useSite();
  return (
    <main className={styles.screen}>
      <section className={styles.instructions}>
        <p className={styles.brand}>
          <img src={logoUrl} alt="" /> Tabuh
        </p>
        <h1>{text.setupTitle}</h1>
        <ol>
          {text.setupSteps.map(([step, detail], index) => (
            <li key={step}>
              <p className={styles.stepNumber}>
                <Star size={96} isOutline />
                <b>{index + 1}</b>
              </p>
              <strong>{step}</strong>
              <span>{detail}</span>
            </li>
          ))}
        </ol>
        <dl>
          <dt>{text.boxAddress}</dt>
          <dd dir="ltr">{invitation.address}</dd>
          <dt>{text.securityCode}</dt>
          <dd dir="ltr">{formatFingerprint(invitation.certFingerprint)}</dd>
        </dl>
      </section>
      <section className={styles.invitation}>
        <Arch {...ARCH_SIZES[orientation]} />
        <QRCodeSVG
          className={styles.qrCode}
          value={invitation.link}
          size={480}
          marginSize={4}
          bgColor="#FBF6EA"
          fgColor="#081128"
        />
        <p>{text.joinCode}</p>
        <strong dir="ltr">{formatCode(invitation.code)}</strong>
        <span>{text.singleUse}</span>
      </section>
    </main>
  );
}
