import { COLORS } from '@/theme/tokens';

const { foreground, secondary, border, background, primary, income, warning } = COLORS.light;

/** The row height of `.lines` is fixed, because `walletPages.ts` counts the rows that fit on a page. */
export const STATEMENT_STYLES = `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9pt/1.4 -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif; color: ${foreground}; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; padding-bottom: 8pt;
  border-bottom: 1.5pt solid ${primary}; white-space: nowrap; }
h1 { font-size: 22pt; font-weight: 600; }
h2 { font-size: 13pt; font-weight: 600; overflow: hidden; text-overflow: ellipsis; }
h3 { font-size: 11pt; font-weight: 600; margin-top: 20pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; margin-top: 6pt; }
tr { page-break-inside: avoid; }
th, td { height: 21pt; padding: 0 5pt; text-align: start; border-bottom: 0.5pt solid ${border}; overflow-wrap: anywhere; }
th { font-size: 8pt; font-weight: 600; color: ${secondary}; }
footer { margin-top: 8pt; font-size: 8pt; color: ${secondary}; }
.brand { font-size: 16pt; font-weight: 700; color: ${primary}; }
.page { page-break-before: always; }
.tiles { display: flex; gap: 6pt; margin-top: 10pt; }
.tile { flex: 1; padding: 8pt 10pt; border-radius: 8pt; background: ${background}; }
.tile strong { display: block; font-size: 11pt; font-weight: 600; overflow-wrap: anywhere; }
.lines { font-size: 8.5pt; }
.lines td { height: 24pt; line-height: 11pt; }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.single-line { -webkit-line-clamp: 1; }
.amount { white-space: nowrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.total td { font-weight: 600; background: ${background}; }
.bar { height: 5pt; border-radius: 3pt; background: ${primary}; }
.secondary { color: ${secondary}; }
.income { color: ${income}; }
.warning { color: ${warning}; margin-top: 10pt; }
`;
