import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../domain/schemas';
import { createFormatters, type Formatters } from './formatters';
import { createI18n, resolveLanguage } from './i18n';

const FormattersContext = createContext<Formatters | null>(null);

interface LocaleProviderProps extends Pick<Settings, 'language' | 'weightUnit'> {
  children: ReactNode;
}

export function LocaleProvider({ language, weightUnit, children }: LocaleProviderProps): ReactNode {
  const systemLanguage = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  const activeLanguage = language === 'system' ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(activeLanguage), [activeLanguage]);
  const formatters = useMemo(
    () => createFormatters(i18n.t, activeLanguage, weightUnit),
    [i18n, activeLanguage, weightUnit],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a LocaleProvider ancestor');
  return formatters;
}
