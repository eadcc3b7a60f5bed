import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../domain/schemas';
import { createI18n, resolveLanguage } from './i18n';
import { createLocalizer, type Localizer } from './localizer';

const LocalizerContext = createContext<Localizer | null>(null);

interface LocaleProviderProps extends Pick<Settings, 'language' | 'weightUnit'> {
  children: ReactNode;
}

export function LocaleProvider({ language, weightUnit, children }: LocaleProviderProps): ReactNode {
  const systemLanguage = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  const activeLanguage = language === 'system' ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(activeLanguage), [activeLanguage]);
  const localizer = useMemo(
    () => createLocalizer(i18n.t, activeLanguage, weightUnit),
    [i18n, activeLanguage, weightUnit],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer requires a LocaleProvider ancestor');
  return localizer;
}
