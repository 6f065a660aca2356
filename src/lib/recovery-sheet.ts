/** The printed recovery sheet, and what a phone reads back from its QR code. */
import { toString as renderQrCode } from 'qrcode';

import type { Language, Schemas } from '@core/api/types';
import { renderUserText } from '@core/text/html';
import { formatCode, formatFingerprint } from '@core/text/codes';
import { getLanguageDirection } from '@core/text/direction';
import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { createTranslator } from './translator';

const STYLES = `
  @page { size: A4; margin: 16mm; }
  body { margin: 0; font: 11.5pt/1.45 system-ui, sans-serif; color: #14161c; }
  h1 { margin: 0; font-size: 24pt; color: #12315a; }
  h2 { margin: 6mm 0 1mm; font-size: 13.5pt; color: #12315a; }
  p, ol { margin: 1mm 0; }
  .warning { margin-top: 4mm; padding: 3mm 4mm; border: 0.5mm solid #14161c; font-weight: 600; }
  figure { margin: 4mm 0 0; text-align: center; }
  svg { width: 85mm; height: 85mm; }
  .key { font: 700 20pt ui-monospace, monospace; }
`;

export function readRelayLinkCode(joinLink: string): string | undefined {
  return new URLSearchParams(joinLink.split('?')[1]).get('relay') ?? undefined;
}

export async function renderRecoverySheet(
  sheet: Schemas['RecoverySheet'],
  language: Language,
  timeZone: string,
): Promise<string> {
  const t = createTranslator(language);
  const date = formatDate(getSiteDate(sheet.issuedAt, timeZone), 'dayMonthYear', language);
  const steps = (['install', 'join', 'restore', 'review'] as const).map(
    (step) => `<li>${t(`site.recovery.sheet.steps.${step}`)}</li>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
<head><meta charset="utf-8"><title>${t('site.recovery.title')}</title><style>${STYLES}</style></head>
<body>
  <h1>Tabuh · ${t('site.recovery.title')}</h1>
  <p>${renderUserText(sheet.siteName)} · ${renderUserText(sheet.adminName)} · ${date}</p>
  <p class="warning">${t('site.recovery.warning')}</p>
  <figure>
    ${await renderQrCode(sheet.joinLink, { type: 'svg' })}
    <p>${t('site.recovery.key')}</p>
    <p class="key" dir="ltr">${formatCode(sheet.recoveryKey)}</p>
    <p>
      ${t('join.address')}: <bdi dir="ltr">${renderUserText(sheet.address)}</bdi> ·
      ${t('join.identity')}: <bdi dir="ltr">${formatFingerprint(sheet.certFingerprint)}</bdi>
    </p>
  </figure>
  <h2>${t('site.recovery.lostPhone')}</h2>
  <p>${t('site.recovery.sheet.lostPhoneSteps')}</p>
  <h2>${t('site.recovery.brokenBox')}</h2>
  <ol>${steps.join('')}</ol>
</body>
</html>`;
}
