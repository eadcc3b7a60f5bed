import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { SheetHost } from '../components/sheet/SheetHost';
import { ToastHost } from '../components/toast';
import type { Settings } from '../domain/schemas';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { CrashScreen } from './CrashScreen';

/** What every screen needs, with or without an open store. */
export function InterfaceProviders({ settings, children }: { settings: Settings; children: ReactNode }): ReactNode {
  return (
    <ThemeProvider appearance={settings.appearance}>
      <LocaleProvider language={settings.language} weightUnit={settings.weightUnit}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <SheetHost>{children}</SheetHost>
        </ErrorBoundary>
        <ToastHost />
      </LocaleProvider>
    </ThemeProvider>
  );
}
