import { zodResolver } from '@hookform/resolvers/zod';
import { parseTypedBarcode } from '@mewtrition/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { createParsedField } from '../../components/form/fieldSchemas';
import { FormInput } from '../../components/form/FormInput';
import { Sheet } from '../../components/sheet/Sheet';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

interface BarcodeSheetProps {
  /** Receives a normalized barcode. */
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeSheet({ onSubmit, onClose }: BarcodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ barcode: createParsedField(parseTypedBarcode, t('foodEditor.barcodeInvalid')) })),
    defaultValues: { barcode: '' },
  });
  const [submitForm] = useExclusiveAction(handleSubmit(({ barcode }) => onSubmit(barcode)));

  return (
    <Sheet title={t('scanner.typeBarcode')} onClose={onClose}>
      <FormInput
        control={control}
        name="barcode"
        label={t('foodEditor.barcode')}
        hint={t('scanner.typeHint')}
        icon="barcode-outline"
        keyboardType="number-pad"
        onSubmitEditing={submitForm}
        isInSheet
      />
      <Button label={t('scanner.lookUp')} icon="search" onPress={submitForm} />
    </Sheet>
  );
}
