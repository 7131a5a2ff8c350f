import { lightTheme } from '../../theme/themes';
import { heroGradients } from '../../theme/tokens';
import { markup } from '../html';

const { colors } = lightTheme;
export const CHART_COLOR = heroGradients.blue[0];

export const STYLES = markup`
  @page { size: A4; margin: 16mm 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0;
    color: ${colors.text};
    font: 10pt/1.5 -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 16pt;
    padding: 16pt 18pt;
    border-radius: 10pt;
    color: ${colors.onHero};
    background: ${heroGradients.blue[1]};
  }
  header p { margin: 0; }
  header svg { flex: none; width: 44pt; height: 44pt; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.35; overflow-wrap: anywhere; }
  h2 { margin: 18pt 0 4pt; font-size: 12.5pt; break-after: avoid; }
  dl { display: flex; flex-wrap: wrap; margin: 12pt 0 0; }
  dl div { width: 33.3%; padding: 4pt 6pt; }
  dd { margin: 0; font-weight: 600; overflow-wrap: anywhere; }
  dt, th, footer, .secondary { color: ${colors.textSecondary}; font-size: 9pt; }
  table { width: 100%; border-spacing: 0; }
  tr, figure { break-inside: avoid; }
  th, td { padding: 5pt 6pt; text-align: start; vertical-align: top; }
  th { font-weight: 600; white-space: nowrap; border-bottom: 1.5pt solid ${colors.primary}; }
  td { border-bottom: 0.5pt solid ${colors.border}; overflow-wrap: anywhere; }
  .fixed, .number { width: 1%; white-space: nowrap; padding-inline-end: 16pt; }
  .number { text-align: end; padding-inline-end: 6pt; }
  .notes { white-space: pre-line; }
  .total { margin: 6pt; font-weight: 600; text-align: end; break-before: avoid; }
  figure { margin: 0 0 6pt; direction: ltr; }
  figure svg { display: block; width: 100%; font-size: 11px; fill: ${colors.textSecondary}; }
  figure line { stroke: ${colors.border}; }
  footer { margin-top: 18pt; break-inside: avoid; }
`;
