import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDistantRecordsPrompt } from '../../hooks/useDistantRecordsPrompt';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useImageStorage } from '../../hooks/useImageStorage';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCat, selectCats } from '../../store/selectors';
import { addCat, updateCat } from '../../store/thunks/cats';
import { CatFields } from './CatFields';
import { createCatFormSchema, getCatFormValues, type CatFormOutput } from './catForm';
import { CatLifecycleActions } from './CatLifecycleActions';

export function CatEditorScreen({ route }: StackScreenProps<'CatEditor'>): ReactNode {
  const { catId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const catCount = useAppSelector(selectCats).length;
  const storeImage = useImageStorage();
  const promptForDistantRecords = useDistantRecordsPrompt();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createCatFormSchema(localizer, cat)),
    // Switching the weight unit converts a stored target, and keeps a typed one as typed.
    values: getCatFormValues(localizer, cat, catCount),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const exitEditor = useEditorExit(formState.isDirty);

  async function saveCat({ photo, ...fields }: CatFormOutput): Promise<void> {
    const changedCatIds = cat && fields.targetKcal !== cat.targetKcal ? [cat.id] : [];
    const includesDistantRecords = await promptForDistantRecords(changedCatIds);
    if (includesDistantRecords === null) return;
    const storedPhoto = await storeImage(photo);
    if (!storedPhoto) return;
    const profile = { ...fields, photoUri: storedPhoto.fileName };
    dispatch(cat ? updateCat(cat, profile, includesDistantRecords) : addCat(profile));
    exitEditor();
  }

  const [submitForm, isSaving] = useSaveAction(handleSubmit(saveCat));

  return (
    <Screen
      header={<ScreenHeader title={t(catId ? 'catEditor.editTitle' : 'catEditor.newTitle')} />}
      footer={<Button label={t('catEditor.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <CatFields control={control} />
      {cat && <CatLifecycleActions cat={cat} onDeleted={exitEditor} />}
    </Screen>
  );
}
