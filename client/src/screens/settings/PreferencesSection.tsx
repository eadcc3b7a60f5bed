import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/ListSection';
import { settingsSchema } from '../../domain/schemas';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <ListSection title={t('settings.preferences')}>
      <PreferenceRow
        icon="scale-outline"
        title={t('settings.weightUnit')}
        values={settingsSchema.shape.weightUnit.options}
        getLabel={(weightUnit) => t(`settings.weightUnits.${weightUnit}`)}
        value={settings.weightUnit}
        onChange={(weightUnit) => dispatch(settingsChanged({ weightUnit }))}
      />
      <PreferenceRow
        icon="contrast-outline"
        title={t('settings.appearance')}
        values={settingsSchema.shape.appearance.options}
        getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
        value={settings.appearance}
        onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
      <PreferenceRow
        icon="language-outline"
        title={t('settings.language')}
        values={settingsSchema.shape.language.options}
        getLabel={(language) => t(`settings.languages.${language}`)}
        value={settings.language}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
    </ListSection>
  );
}
