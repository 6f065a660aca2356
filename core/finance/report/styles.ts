/** The report's style sheet, and the heights in millimetres that pagination derives from it. */

/** A4 leaves 269 mm inside the margins. WebKit prints about 7% larger, and the page head takes 9. */
export const PAGE_HEIGHT_MM = 241;
export const LINE_HEIGHT_MM = 4.2;
/** Cell padding and one border. */
export const ROW_PADDING_MM = 1.9;
export const SECTION_HEAD_HEIGHT_MM = 18;
export const TITLE_HEIGHT_MM = 30;
export const SIGNATURES_HEIGHT_MM = 43;

export const REPORT_STYLES = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { margin: 0; color: #14161c; font: 9pt/${LINE_HEIGHT_MM}mm -apple-system, Roboto, Arial, sans-serif; }
section + section { break-before: page; }
header { display: flex; justify-content: space-between; gap: 6mm; height: 9mm; color: #545968; font-size: 8pt; }
header span:last-child { white-space: nowrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 0.8mm 2mm; text-align: start; vertical-align: top; overflow-wrap: anywhere; }
th { background: #12315a; color: #fff; font-weight: 600; }
td { border-bottom: 0.2mm solid #e5e1d7; }
h1, h2, p { margin: 0; }
h2 { padding: 5mm 0 2mm; color: #12315a; font-size: 10.5pt; line-height: 5mm; }
.amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.muted, .memo td { color: #545968; }
.title td { padding: 0 0 4mm; border: 0; text-align: center; }
.title h1 { color: #12315a; font-size: 16pt; line-height: 7.5mm; }
.title p { font-size: 11pt; line-height: 6mm; }
.title .status { color: #545968; font-size: 9pt; }
.title .draft { color: #b3261e; font-weight: 600; }
.heading td { border: 0; color: #12315a; font-weight: 700; }
.item td:first-child { padding-inline-start: 7mm; }
.total td { border-top: 0.3mm solid #14161c; font-weight: 600; }
.balance td { background: #e4ecf7; font-weight: 700; }
.signatures td { padding: 9mm 3mm 0; border: 0; }
.signatures b { display: block; margin-top: 14mm; padding-top: 1mm; border-top: 0.3mm solid #14161c; }
.signatures .field { color: #545968; line-height: 5mm; }
`;
