import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createNameField } from '../../components/form/fieldSchemas';
import { FormInput } from '../../components/form/FormInput';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetActions } from '../../components/sheet/SheetActions';
import { MAX_LABEL_NAME_LENGTH } from '../../domain/limits';
import type { Label } from '../../domain/schemas';
import { isSameName } from '../../domain/search';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppDispatch } from '../../store/hooks';
import { categoryNamed } from '../../store/slices/categories';
import { tagNamed } from '../../store/slices/tags';
import type { LabelKind } from './labelKinds';
import { useLabelDeletion } from './useLabelDeletion';

interface LabelSheetProps {
  kind: LabelKind;
  /** Undefined for a new label. */
  label: Label | undefined;
  otherNames: string[];
  onClose: () => void;
}

export function LabelSheet({ kind, label, otherNames, onClose }: LabelSheetProps): ReactNode {
  const { t, formatLabel } = useLocalizer();
  const dispatch = useAppDispatch();
  const deleteLabel = useLabelDeletion(kind, onClose);
  // A second press of Save reuses this id, so it cannot add a second label.
  const [id] = useState(() => label?.id ?? randomUUID());
  const initialName = label ? formatLabel(label) : '';
  const usedNames = kind === 'tags' ? [...otherNames, t('meals.untagged')] : otherNames;
  const nameField = createNameField(t, MAX_LABEL_NAME_LENGTH).refine(
    (name) => !usedNames.some((usedName) => isSameName(name, usedName)),
    t('labels.duplicate'),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameField })),
    defaultValues: { name: initialName },
  });

  function saveName({ name }: { name: string }): void {
    // An unchanged seeded name is not stored as a rename, so it keeps following the language.
    if (name !== initialName) dispatch(kind === 'tags' ? tagNamed({ id, name }) : categoryNamed({ id, name }));
    onClose();
  }

  const submitForm = (): void => void handleSubmit(saveName)();

  return (
    <Sheet
      title={t(label ? `labels.${kind}.rename` : `labels.${kind}.add`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormInput control={control} name="name" label={t('labels.name')} onSubmitEditing={submitForm} isInSheet />
      <SheetActions
        saveLabel={t('common.save')}
        onSave={submitForm}
        removal={label && { label: t('common.delete'), onRemove: () => deleteLabel(label) }}
      />
    </Sheet>
  );
}
