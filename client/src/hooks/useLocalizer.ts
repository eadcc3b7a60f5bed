import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatters } from '../i18n/formatters';
import { useFormatters } from '../i18n/LocaleProvider';

/** The translations and the formatters as one argument, for functions that build text outside a component. */
export interface Localizer extends Formatters {
  t: TFunction;
}

export function useLocalizer(): Localizer {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ ...formatters, t }), [formatters, t]);
}
