import { joinDetails } from '../../../components/RowText';
import { sumGrams, sumKcal } from '../../../domain/calories';
import { getFood } from '../../../domain/foods';
import { groupEntriesByTag } from '../../../domain/mealGroups';
import { getTreatPercent } from '../../../domain/plan';
import type { Food, MealEntry, Tag } from '../../../domain/schemas';
import type { Localizer } from '../../../i18n/localizer';
import { html, type Html } from './html';
import type { ReportData } from './reportData';

function renderAmountCells(entries: MealEntry[], { formatGrams, formatKcal }: Localizer): Html {
  return html`
    <td class="number">${formatGrams(sumGrams(entries))}</td>
    <td class="number">${formatKcal(sumKcal(entries))}</td>
  `;
}

function renderEntryRow(entry: MealEntry, food: Food, tag: Tag | null, localizer: Localizer): Html {
  return html`
    <tr>
      <td class="key">${localizer.formatTag(tag)}</td>
      <td>${food.name}</td>
      <td class="number">${localizer.formatFoodEnergy(food)}</td>
      ${renderAmountCells([entry], localizer)}
    </tr>
  `;
}

export function renderPlan({ planEntries, foods, tags }: ReportData, localizer: Localizer): Html {
  const { t } = localizer;
  if (planEntries.length === 0) return html`<p>${t('reportDocument.noPlan')}</p>`;
  const rows = groupEntriesByTag(planEntries, tags).flatMap(({ tag, entries }) =>
    entries.map((entry) => renderEntryRow(entry, getFood(foods, entry.foodId), tag, localizer)),
  );
  const percent = getTreatPercent(planEntries, foods);
  const totalLabel = joinDetails(t('reportDocument.total'), percent !== null && t('plan.treatShare', { percent }));
  return html`
    <table>
      <tr>
        <th>${t('reportDocument.meal')}</th>
        <th>${t('reportDocument.food')}</th>
        <th class="number">${t('reportDocument.energy')}</th>
        <th class="number">${t('reportDocument.amount')}</th>
        <th class="number">${t('graphs.metrics.calories')}</th>
      </tr>
      ${rows}
      <tr class="total">
        <td colspan="3">${totalLabel}</td>
        ${renderAmountCells(planEntries, localizer)}
      </tr>
    </table>
  `;
}
