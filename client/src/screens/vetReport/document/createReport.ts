import { formatDateRange } from '../../../components/history/chartTexts';
import { joinDetails } from '../../../components/RowText';
import { getAge } from '../../../domain/age';
import type { DateKey } from '../../../domain/dates';
import { countDayStatuses, DAY_STATUSES } from '../../../domain/dayStatus';
import { countRangeDays } from '../../../domain/ranges';
import type { Localizer } from '../../../i18n/localizer';
import { html, type Html } from './html';
import { renderCalories, renderWeight } from './renderMetrics';
import { renderPlan } from './renderPlan';
import type { ReportData } from './reportData';
import { reportStyle } from './reportStyle';

function renderFact(label: string, value: string): Html {
  return html`<span>${label} <b>${value}</b></span>`;
}

function describeAge(birthDate: DateKey, today: DateKey, { t, formatDate }: Localizer): string {
  const { unit, count } = getAge(birthDate, today);
  const age = t(`reportDocument.${unit}`, { count });
  return t('reportDocument.ageWithBirthDate', { age, date: formatDate(birthDate, 'medium') });
}

function renderHeader({ cat, range, today }: ReportData, localizer: Localizer): Html {
  const { t, formatDate, formatKcal, formatWeight } = localizer;
  const notSet = t('reportDocument.notSet');
  const duration = t('reportDocument.days', { count: countRangeDays(range) });
  const facts = [
    renderFact(t('reportDocument.age'), cat.birthDate === null ? notSet : describeAge(cat.birthDate, today, localizer)),
    renderFact(t('catEditor.targetWeight'), cat.targetWeightKg === null ? notSet : formatWeight(cat.targetWeightKg)),
    renderFact(t('catEditor.targetKcal'), cat.targetKcal === null ? notSet : formatKcal(cat.targetKcal)),
  ];
  return html`
    <header>
      <p class="row note">
        <span>${t('reportDocument.title')}</span>
        <span>${t('reportDocument.source', { date: formatDate(today, 'medium') })}</span>
      </p>
      <div class="row">
        <h1>${cat.name}</h1>
        <h2>${joinDetails(formatDateRange(range, localizer), duration)}</h2>
      </div>
      <p class="facts">${facts}</p>
    </header>
  `;
}

function renderDayCounts({ records, range }: ReportData, { t, formatNumber }: Localizer): Html {
  const counts = countDayStatuses(records, range);
  const facts = DAY_STATUSES.map((status) => renderFact(t(`dayStatuses.${status}`), formatNumber(counts[status])));
  return html`
    <p class="facts">${facts}</p>
    <p class="note">${t('reportDocument.daysNote')}</p>
  `;
}

function renderSection(title: string, content: Html): Html {
  return html`
    <section class="unbroken">
      <h2>${title}</h2>
      ${content}
    </section>
  `;
}

/** The only section that may span pages. The latest memos come first, so that they are on the first page. */
function renderMemoSection({ records }: ReportData, { t, formatDate }: Localizer): Html | null {
  const memoRecords = records.filter(({ memo }) => memo !== null).reverse();
  if (memoRecords.length === 0) return null;
  const rows = memoRecords.map(
    ({ date, memo }) => html`
      <tr>
        <td class="key">${formatDate(date, 'medium')}</td>
        <td class="memo">${memo}</td>
      </tr>
    `,
  );
  return html`
    <section>
      <h2>${t('reportDocument.memosTitle')}</h2>
      <table>
        ${rows}
      </table>
    </section>
  `;
}

export function createReport(data: ReportData, localizer: Localizer): { fileName: string; html: string } {
  const { t, language } = localizer;
  const title = t('reportDocument.fileName', { name: data.cat.name, ...data.range });
  const sections = [
    renderSection(t('graphs.metrics.weight'), renderWeight(data, localizer)),
    renderSection(t('graphs.metrics.calories'), renderCalories(data, localizer)),
    renderSection(t('reportDocument.daysTitle'), renderDayCounts(data, localizer)),
    renderSection(t('reportDocument.planTitle'), renderPlan(data, localizer)),
  ];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${reportStyle}
      </head>
      <body>
        ${renderHeader(data, localizer)} ${sections} ${renderMemoSection(data, localizer)}
      </body>
    </html>`;
  return { fileName: `${title}.pdf`, html: document.markup };
}
