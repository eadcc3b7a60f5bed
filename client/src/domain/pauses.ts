import { isDateInRange, shiftDate, type DateKey } from './dates';
import type { Cat } from './schemas';

export function isPaused(cat: Cat): boolean {
  return cat.pauses.some((pause) => pause.lastDate === null);
}

export function isPausedOn(cat: Cat, date: DateKey): boolean {
  return cat.pauses.some(({ firstDate, lastDate }) => isDateInRange(date, { firstDate, lastDate: lastDate ?? date }));
}

/** Today is already recorded, so the pause starts tomorrow. */
export function startPause(cat: Cat, today: DateKey): Cat {
  return isPaused(cat) ? cat : { ...cat, pauses: [...cat.pauses, { firstDate: shiftDate(today, 1), lastDate: null }] };
}

/** The pause ends yesterday, so today is recorded. A pause that covered no date is dropped. */
export function endPause(cat: Cat, today: DateKey): Cat {
  const pauses = cat.pauses
    .map(({ firstDate, lastDate }) => ({ firstDate, lastDate: lastDate ?? shiftDate(today, -1) }))
    .filter(({ firstDate, lastDate }) => firstDate <= lastDate);
  return { ...cat, pauses };
}
