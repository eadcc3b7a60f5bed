import {
  describeRapidLoss,
  describeTrend,
  listCalorieStatistics,
  listWeightStatistics,
  type Statistic,
} from '../../../components/history/statisticTexts';
import { createChartSeries, type Metric } from '../../../domain/chartSeries';
import { isRapidLoss, summarizeCalories, summarizeWeights, type WeightSummary } from '../../../domain/statistics';
import type { Localizer } from '../../../i18n/localizer';
import { html, type Html } from './html';
import { renderChart } from './renderChart';
import type { ReportData } from './reportData';

function renderFiguresAndChart(metric: Metric, statistics: Statistic[], data: ReportData, localizer: Localizer): Html {
  const figures = statistics
    .filter(({ value }) => value !== null)
    .map(({ value, caption }) => html`<p><b>${value}</b> <span class="note">${caption}</span></p>`);
  return html`
    <div class="metric">
      <div class="figures">${figures}</div>
      ${renderChart(createChartSeries(metric, data.cat, data.records, data.range), localizer)}
    </div>
  `;
}

function renderTrend(summary: WeightSummary, localizer: Localizer): Html {
  const trend = describeTrend(summary, localizer);
  if (summary.weeklyTrendPercent === null) return html`<p class="note">${trend}</p>`;
  const basis = localizer.t('reportDocument.trendBasis', { weightCount: summary.weightCount });
  return html`
    <p class="facts"><b>${trend}</b> <span class="note">${basis}</span></p>
    ${isRapidLoss(summary) && html`<p class="warning">${describeRapidLoss('reportDocument', localizer)}</p>`}
  `;
}

export function renderWeight(data: ReportData, localizer: Localizer): Html {
  const summary = summarizeWeights(data.records);
  if (!summary) return html`<p>${localizer.t('graphs.noWeightInRangeTitle')}</p>`;
  const statistics = listWeightStatistics(summary, data.cat.targetWeightKg, localizer);
  return html`${renderTrend(summary, localizer)} ${renderFiguresAndChart('weight', statistics, data, localizer)}`;
}

export function renderCalories(data: ReportData, localizer: Localizer): Html {
  const summary = summarizeCalories(data.records);
  if (summary.dayCount === 0) return html`<p>${localizer.t('graphs.noMealsTitle')}</p>`;
  return renderFiguresAndChart('calories', listCalorieStatistics(summary, localizer), data, localizer);
}
