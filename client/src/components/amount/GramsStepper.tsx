import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clampToRange, GRAMS_RANGE } from '../../domain/limits';
import { parseGroupedDecimal } from '../../domain/numbers';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { StepButton } from './StepButton';

const DIGIT_WIDTH = 29;

interface GramsStepperProps {
  text: string;
  kcal: number;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

export function GramsStepper({ text, kcal, onChangeText, onFocus }: GramsStepperProps): ReactNode {
  const { t, formatKcal } = useLocalizer();
  const { colors } = useTheme();
  const styles = useStyles();

  function stepGrams(delta: number): void {
    const grams = Math.round(parseGroupedDecimal(text) ?? 0);
    const nextText = String(clampToRange(grams + delta, GRAMS_RANGE));
    if (nextText === text) return;
    onChangeText(nextText);
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  // The input spans the panel, so that it is easy to tap; the unit is offset to follow its centered digits.
  const unitOffset = (clampToRange(text.length, { min: 1, max: 4 }) * DIGIT_WIDTH) / 2 + spacing.xs;

  return (
    <View style={styles.row}>
      <StepButton icon="remove" label={t('amount.decrease')} onStep={() => stepGrams(-1)} />
      <View style={styles.panel}>
        <BottomSheetTextInput
          aria-label={t('amount.grams')}
          value={text}
          onChangeText={onChangeText}
          onFocus={onFocus}
          placeholder="0"
          placeholderTextColor={colors.textSecondary}
          keyboardType="number-pad"
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          selectTextOnFocus
          allowFontScaling={false}
          style={styles.input}
        />
        <AppText
          variant="lead"
          color="textSecondary"
          allowFontScaling={false}
          aria-hidden
          style={[styles.unit, { marginLeft: unitOffset }]}
        >
          {t('units.g')}
        </AppText>
        <View aria-live="polite">
          <AppText variant="rowValue" color="primary" align="center">
            {formatKcal(kcal)}
          </AppText>
        </View>
      </View>
      <StepButton icon="add" label={t('amount.increase')} onStep={() => stepGrams(1)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  panel: { flex: 1, paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  input: { ...typography.amount, width: '100%', height: 56, padding: 0, textAlign: 'center', color: colors.text },
  unit: { position: 'absolute', left: '50%', top: 38, pointerEvents: 'none' },
}));
