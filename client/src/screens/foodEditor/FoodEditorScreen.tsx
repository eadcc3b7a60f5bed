import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FoodThumbnail } from '../../components/FoodThumbnail';
import { FormInput } from '../../components/form/FormInput';
import { PHOTO_PREVIEW_SIZE, PhotoField } from '../../components/form/PhotoField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { CorrectionExtent } from '../../domain/propagation';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { getPreviewUri } from '../../services/imageDraft';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';
import { CategoryField } from './CategoryField';
import { CorrectionField } from './CorrectionField';
import { DeleteFoodButton } from './DeleteFoodButton';
import { createEnergySchema } from './energyForm';
import { EnergySection } from './EnergySection';
import { createFoodResolver, getFoodFormValues, type FoodFormValues } from './foodForm';
import { PackUnitToggle } from './PackUnitToggle';
import { useFoodSave } from './useFoodSave';

export function FoodEditorScreen({ route }: StackScreenProps<'FoodEditor'>): ReactNode {
  const { destination, foodId, product } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const food = useAppSelector(selectFoods).find(({ id }) => id === foodId);
  const [correctionExtent, setCorrectionExtent] = useState<CorrectionExtent>('none');

  const defaultValues = getFoodFormValues(localizer, food, product);
  const form = useForm({ defaultValues, resolver: createFoodResolver(localizer, defaultValues.barcode) });
  const { control, formState, handleSubmit, setValue } = form;
  const values = useWatch({ control }) as FoodFormValues;
  const energy = createEnergySchema(localizer, values).safeParse(values).data;

  const exitEditor = useEditorExit(formState.isDirty);
  const saveFood = useFoodSave({
    food,
    isFromLookup: product !== undefined,
    destination,
    correctionExtent,
    exitEditor,
  });
  const [submitForm, isSaving] = useSaveAction(handleSubmit(saveFood));

  const thumbnailFood = { ...energy, imageUri: values.image.fileName, categoryId: values.categoryId };
  return (
    <Screen
      header={<ScreenHeader title={t(food ? 'foodEditor.editTitle' : 'foodEditor.newTitle')} />}
      footer={<Button label={t('foodEditor.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      {product?.name === null && <Notice tone="warning" icon="search-outline" message={t('foodEditor.notFound')} />}
      {food?.archived && <Notice icon="arrow-undo-outline" message={t('foodEditor.archived')} />}
      <PhotoField
        value={values.image}
        onChange={(image) => setValue('image', image, { shouldDirty: true })}
        preview={
          <FoodThumbnail food={thumbnailFood} previewUri={getPreviewUri(values.image)} size={PHOTO_PREVIEW_SIZE} />
        }
      />
      <FormInput control={control} name="name" label={t('foodEditor.name')} autoCapitalize="words" />
      <EnergySection form={form} result={energy} />
      {food && energy && energy.kcalPer100g !== food.kcalPer100g && (
        <CorrectionField food={food} value={correctionExtent} onChange={setCorrectionExtent} />
      )}
      <CategoryField
        categoryId={values.categoryId}
        onChange={(categoryId) => setValue('categoryId', categoryId, { shouldDirty: true })}
      />
      <FormInput
        control={control}
        name="barcode"
        label={t('foodEditor.barcode')}
        icon="barcode-outline"
        keyboardType="number-pad"
        isOptional
      />
      {values.basis !== 'perPack' && (
        <FormInput
          control={control}
          name="packSize"
          label={t('foodEditor.packSize')}
          hint={t('foodEditor.packSizeHint')}
          keyboardType="decimal-pad"
          trailing={<PackUnitToggle form={form} />}
          isOptional
        />
      )}
      {food && !food.archived && <DeleteFoodButton food={food} onDeleted={exitEditor} />}
    </Screen>
  );
}
