import {
  createAxisFormat,
  describeChart,
  describeSeries,
  describeTargetLine,
} from '../../../components/history/chartTexts';
import { SERIES_COLORS } from '../../../components/history/seriesColors';
import { createChartGeometry, GAP_DASH_PATTERN, TARGET_DASH_PATTERN, type Size } from '../../../domain/chartGeometry';
import type { ChartSeries } from '../../../domain/chartSeries';
import type { Localizer } from '../../../i18n/localizer';
import { html, type Html } from './html';
import { paperColors } from './reportStyle';

/** The size of the view box, which the page scales to its own width. */
const CHART_SIZE: Size = { width: 540, height: 184 };

function renderTargetLine(path: string): Html {
  const stroke = paperColors.targetLine;
  return html`<path
    d="${path}"
    fill="none"
    stroke="${stroke}"
    stroke-width="1.5"
    stroke-dasharray="${TARGET_DASH_PATTERN}"
  />`;
}

function renderLegend(series: ChartSeries, color: string, localizer: Localizer): Html {
  const targetLabel = describeTargetLine(series, localizer);
  const seriesSymbol = html`<svg width="8" height="8"><circle cx="4" cy="4" r="3.5" fill="${color}" /></svg>`;
  const targetSymbol = html`<svg width="16" height="8">${renderTargetLine('M0,4H16')}</svg>`;
  return html`
    <p class="facts note">
      <span>${seriesSymbol} ${describeSeries(series, localizer)}</span>
      ${targetLabel !== null && html`<span>${targetSymbol} ${targetLabel}</span>`}
    </p>
  `;
}

export function renderChart(series: ChartSeries, localizer: Localizer): Html {
  const geometry = createChartGeometry(series, CHART_SIZE, createAxisFormat(series.metric, localizer));
  const color = paperColors[SERIES_COLORS[series.metric]];
  const labels = geometry.labels.map(
    ({ x, y, anchor, text }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  const markers = geometry.points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${geometry.markerRadius}" />`);
  return html`
    <div class="chart">
      <svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}" role="img">
        <title>${describeChart(series, localizer)}</title>
        <path d="${geometry.gridPath}" stroke="${paperColors.border}" />
        ${labels} ${renderTargetLine(geometry.targetPath)}
        <g stroke="${color}" stroke-width="1.5" stroke-linecap="round">
          <path d="${geometry.gapPath}" stroke-dasharray="${GAP_DASH_PATTERN}" />
          <path d="${geometry.linePath}" />
        </g>
        <g fill="${color}">${markers}</g>
      </svg>
      ${renderLegend(series, color, localizer)}
    </div>
  `;
}
