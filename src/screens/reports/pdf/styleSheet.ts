import { COLORS } from '../../../theme';
import type { Markup } from './html';

const { accent, divider, inset, onSummary, onSummarySecondary, positive, secondaryText, summary, text } = COLORS.light;

export const STYLE_SHEET: Markup = {
  source: `<style>
    @page { size: A4; margin: 36pt; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${text}; font: 9.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      font-variant-numeric: tabular-nums; }
    header { display: flex; justify-content: space-between; align-items: flex-end; margin-bottom: 12pt; }
    h1 { margin: 0; font-size: 24pt; line-height: 1.15; letter-spacing: -0.5pt; }
    h2 { margin: 18pt 0 4pt; font-size: 12pt; break-after: avoid; }
    p { margin: 6pt 0 0; color: ${secondaryText}; }
    .brand { color: ${accent}; font-size: 13pt; font-weight: 700; }
    .secondary { color: ${secondaryText}; }
    .positive { color: ${positive}; }
    .summary { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8pt 16pt; padding: 14pt 18pt;
      border-radius: 12pt; background: ${summary}; color: ${onSummarySecondary}; }
    .summary strong { display: block; color: ${onSummary}; font-size: 17pt; white-space: nowrap; }
    .legend { float: right; color: ${secondaryText}; font-size: 9pt; font-weight: 400; }
    .swatch { display: inline-block; width: 7pt; height: 7pt; margin: 0 4pt 0 12pt; border-radius: 50%; }
    .track { height: 6pt; border-radius: 3pt; background: ${inset}; }
    .track div { height: 100%; border-radius: 3pt; }
    .unbroken, tr { break-inside: avoid; }
    svg { display: block; width: 100%; }
    svg text { fill: ${secondaryText}; font-size: 9px; text-anchor: middle; }
    table { width: 100%; border-collapse: collapse; }
    td { padding: 3.5pt 0 3.5pt 10pt; border-bottom: 0.5pt solid ${divider}; overflow-wrap: anywhere; }
    td:first-child { padding-left: 0; }
    .name { width: 32%; }
    .bar { width: 30%; }
    .date { width: 1%; white-space: nowrap; }
    .figure { text-align: right; white-space: nowrap; }
    .figure:last-child { width: 16%; font-weight: 700; }
    footer { margin-top: 16pt; color: ${secondaryText}; font-size: 8pt; }
  </style>`,
};
