import type { ReactNode } from 'react';

import type { Cat } from '../domain/schemas';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { CatAvatar } from './CatAvatar';
import { Touchable, type TouchableProps } from './Touchable';

interface CatChipProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  cat: Cat;
  isSelected: boolean;
}

export function CatChip({ cat, isSelected, ...touchableProps }: CatChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={cat.name}
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <CatAvatar cat={cat} size={34} />
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.name}>
        {cat.name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { maxWidth: 140 },
}));
