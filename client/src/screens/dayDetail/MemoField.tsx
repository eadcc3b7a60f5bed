import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Field } from '../../components/form/Field';
import { getErrorMessage } from '../../components/form/fieldSchemas';
import { Input } from '../../components/form/Input';
import { MAX_MEMO_LENGTH } from '../../domain/limits';
import { useAutoSavedText } from '../../hooks/useAutoSavedText';
import { useAppDispatch } from '../../store/hooks';
import { memoSaved, type CatDay } from '../../store/slices/days';
import { spacing } from '../../theme/tokens';

interface MemoFieldProps extends CatDay {
  memo: string | null;
  onTooLongChange: (isTooLong: boolean) => void;
}

export function MemoField({ cat, date, memo, onTooLongChange }: MemoFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const memoField = z
    .string()
    .trim()
    .max(MAX_MEMO_LENGTH, t('dayDetail.memoTooLong', { max: MAX_MEMO_LENGTH }));
  const { inputProps } = useAutoSavedText(memo ?? '', memoField, (text) => dispatch(memoSaved({ cat, date, text })));
  const error = getErrorMessage(memoField.safeParse(inputProps.value));

  function changeText(text: string): void {
    inputProps.onChangeText(text);
    onTooLongChange(!memoField.safeParse(text).success);
  }

  return (
    <Field label={t('dayDetail.memo')} error={error}>
      <Input
        {...inputProps}
        onChangeText={changeText}
        isInvalid={error !== undefined}
        label={t('dayDetail.memo')}
        placeholder={t('dayDetail.memoPlaceholder')}
        multiline
        textAlignVertical="top"
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 96, paddingTop: spacing.md } });
