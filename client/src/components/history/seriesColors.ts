import type { Metric } from '../../domain/chartSeries';
import type { ColorName } from '../../theme/colors';

export const SERIES_COLORS: Record<Metric, ColorName> = { weight: 'weightSeries', calories: 'primary' };
