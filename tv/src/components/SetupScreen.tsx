import { QRCodeSVG } from 'qrcode.react';

import type { Schemas } from '@core/api/types';
import { formatCode, formatFingerprint } from '@core/text/codes';

import logoUrl from '../assets/logo.svg';
import type { TvText } from '../locales/text';
import styles from './SetupScreen.module.css';

interface SetupScreenProps {
  invitation: Schemas['Invitation'];
  text: TvText;
}

export function SetupScreen({ invitation, text }: SetupScreenProps) {
  return (
    <main className={styles.screen}>
      <section className={styles.instructions}>
        <p className={styles.brand}>
          <img src={logoUrl} alt="" /> Tabuh
        </p>
        <h1>{text.setupTitle}</h1>
        <ol>
          {text.setupSteps.map(([step, detail]) => (
            <li key={step}>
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
        <QRCodeSVG value={invitation.link} size={400} bgColor="#FBF6EA" fgColor="#081128" />
        <p>{text.joinCode}</p>
        <strong dir="ltr">{formatCode(invitation.code)}</strong>
        <p>{text.singleUse}</p>
      </section>
    </main>
  );
}
