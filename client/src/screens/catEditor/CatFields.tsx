import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatAvatar } from '../../components/CatAvatar';
import { DateField } from '../../components/form/DateField';
import { FormInput } from '../../components/form/FormInput';
import { PHOTO_PREVIEW_SIZE, PhotoField } from '../../components/form/PhotoField';
import { UnitToggle } from '../../components/form/UnitToggle';
import { getPreviewUri } from '../../services/imageDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday, selectWeightUnit } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import type { CatFormOutput, CatFormValues } from './catForm';
import { FurColorField } from './FurColorField';

export function CatFields({ control }: { control: Control<CatFormValues, unknown, CatFormOutput> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const weightUnit = useAppSelector(selectWeightUnit);
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'photo' }).field;
  const { value: furColorIndex, onChange: setFurColorIndex } = useController({ control, name: 'furColorIndex' }).field;
  const { value: birthDate, onChange: setBirthDate } = useController({ control, name: 'birthDate' }).field;
  const previewUri = getPreviewUri(photo);

  return (
    <>
      <PhotoField
        value={photo}
        onChange={setPhoto}
        preview={
          <CatAvatar
            cat={{ photoUri: photo.fileName, furColorIndex }}
            previewUri={previewUri}
            size={PHOTO_PREVIEW_SIZE}
          />
        }
      />
      {(photo.fileName ?? previewUri) === null && <FurColorField value={furColorIndex} onChange={setFurColorIndex} />}
      <FormInput control={control} name="name" label={t('catEditor.name')} autoCapitalize="words" autoCorrect={false} />
      <FormInput
        control={control}
        name="targetKcal"
        label={t('catEditor.targetKcal')}
        hint={t('catEditor.targetKcalHint')}
        unit={t('units.kcal')}
        keyboardType="number-pad"
        isOptional
      />
      <FormInput
        control={control}
        name="targetWeightKg"
        label={t('catEditor.targetWeight')}
        keyboardType="decimal-pad"
        isOptional
        trailing={
          <UnitToggle
            label={t('settings.weightUnit')}
            units={['kg', 'lb']}
            value={weightUnit}
            onChange={(unit) => dispatch(settingsChanged({ weightUnit: unit }))}
          />
        }
      />
      <DateField
        label={t('catEditor.birthDate')}
        value={birthDate}
        maximumDate={today}
        onChange={setBirthDate}
        onClear={() => setBirthDate(null)}
        isOptional
      />
    </>
  );
}
