import { themes } from '../../../theme/colors';
import { typography } from '../../../theme/tokens';
import type { Html } from './html';

export const paperColors = themes.light.colors;

// Only Android applies the @page margin; the documents service gives iOS the same one.
// Printers may drop backgrounds and color, so borders, weight and dashes carry all meaning.
export const reportStyle: Html = {
  markup: `<style>
  @page { margin: 40pt; }
  html { -webkit-text-size-adjust: 100%; }
  body {
    margin: 0;
    color: ${paperColors.text};
    font: ${typography.caption.fontSize}px/1.3 -apple-system, Roboto, Helvetica, sans-serif;
    overflow-wrap: anywhere;
  }
  h1, h2, p { margin: 0; }
  h1 { font-size: ${typography.title.fontSize}px; line-height: 1.15; }
  h2 { font-size: ${typography.label.fontSize}px; page-break-after: avoid; }
  header { padding-bottom: 8px; border-bottom: 2px solid ${paperColors.primary}; }
  section { margin-top: 14px; }
  section.unbroken, tr { page-break-inside: avoid; }
  .row { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 2px 16px; }
  .facts { display: flex; flex-wrap: wrap; gap: 2px 20px; margin: 3px 0; }
  .note, th { color: ${paperColors.textSecondary}; font-size: ${typography.tabLabel.fontSize}px; font-weight: normal; }
  .warning { margin-top: 4px; padding: 4px 8px; border: 1.5px solid ${paperColors.warningText}; font-weight: bold; }
  .metric { display: flex; gap: 8px; }
  .figures { flex: 0 0 124px; }
  .figures p { margin-top: 8px; }
  .figures b { display: block; font-size: ${typography.statistic.fontSize}px; line-height: 1.15; }
  .chart { flex: 1; min-width: 0; }
  .chart > svg { display: block; width: 100%; height: auto; }
  .chart text { fill: ${paperColors.textSecondary}; font-size: ${typography.tabLabel.fontSize}px; }
  .chart .facts { justify-content: center; margin: 0; }
  table { width: 100%; margin-top: 2px; border-collapse: collapse; }
  th, td { padding: 3px 0 3px 12px; border-bottom: 1px solid ${paperColors.border}; text-align: left; vertical-align: top; }
  th:first-child, td:first-child { padding-left: 0; }
  .key { width: 84px; }
  .number { text-align: right; white-space: nowrap; }
  .total td { border-bottom: none; font-weight: bold; }
  .memo { white-space: pre-wrap; }
</style>`,
};
