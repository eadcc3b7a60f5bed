import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { InputFrame } from './InputFrame';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** A sheet moves above the keyboard only for its own kind of text input. */
  isInSheet?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  onBlur?: () => void;
  ref?: (input: unknown) => void;
}

export function Input(props: InputProps): ReactNode {
  const { label, icon, unit, trailing, isInvalid, isInSheet, frameStyle, style, onBlur, ...inputProps } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = isInSheet ? BottomSheetTextInput : TextInput;

  function endFocus(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={[!trailing && styles.padded, frameStyle]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <NativeInput
        aria-label={label}
        accessibilityHint={unit}
        // iOS number pads have no return key; with these two props React Native adds a button above them.
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={endFocus}
        style={[styles.input, style]}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText variant="input" color="textSecondary" aria-hidden>
          {unit}
        </AppText>
      )}
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  padded: { paddingRight: spacing.md },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
}));
