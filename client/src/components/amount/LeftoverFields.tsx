import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import type { LeftoverTexts } from './useAmountDraft';

const FIELD_NAMES = ['served', 'left'] as const;

interface LeftoverFieldsProps {
  texts: LeftoverTexts;
  onChange: (texts: LeftoverTexts) => void;
}

export function LeftoverFields({ texts, onChange }: LeftoverFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {FIELD_NAMES.map((name) => (
        <View key={name} style={styles.column}>
          <Field label={t(`amount.${name}`)}>
            <Input
              label={t(`amount.${name}`)}
              unit={t('units.g')}
              value={texts[name]}
              onChangeText={(text) => onChange({ ...texts, [name]: text })}
              placeholder="0"
              keyboardType="number-pad"
              selectTextOnFocus
              isInSheet
            />
          </Field>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
