import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatAvatar } from '../../components/CatAvatar';
import { Touchable } from '../../components/Touchable';
import { furColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

export function FurColorField({ value, onChange }: { value: number; onChange: (index: number) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('catEditor.furColor')} style={styles.row}>
      {furColors.map(({ name }, index) => (
        <Touchable
          key={name}
          label={t(`catEditor.furColors.${name}`)}
          role="radio"
          aria-checked={index === value}
          onPress={() => onChange(index)}
          style={[styles.option, index === value && styles.selected]}
        >
          <CatAvatar cat={{ photoUri: null, furColorIndex: index }} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { padding: 2, borderRadius: radii.round, borderWidth: 2, borderColor: colors.background },
  selected: { borderColor: colors.primary },
}));
