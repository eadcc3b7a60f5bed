import type { DateKey, DateRange } from '../../../domain/dates';
import type { Cat, DayRecord, Food, MealEntry, Tag } from '../../../domain/schemas';

export interface ReportData {
  cat: Cat;
  today: DateKey;
  /** Ends today at the latest. */
  range: DateRange;
  /** The cat's records in `range`, in date order. */
  records: DayRecord[];
  planEntries: MealEntry[];
  foods: Food[];
  /** In the owner's order. */
  tags: Tag[];
}
