import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { keepUnitsWithNumbers } from '../../i18n/lineBreaks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <AppText color="error" role="alert">
      {keepUnitsWithNumbers(message)}
    </AppText>
  ) : null;
}

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint beneath. */
export function Field({ label, isOptional, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="label">
        {label}
        {isOptional && <AppText color="textSecondary"> {t('common.optional')}</AppText>}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
