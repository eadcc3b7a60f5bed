import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { DayStatus } from '../../domain/dayStatus';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

export const MARK_SIZE = 10;
const WEIGHT_MARK_SIZE = 6;

interface StatusDiscProps {
  status: DayStatus;
  isOverTarget?: boolean;
  /** The disc shrinks when its parent is narrower. */
  size: number;
  children?: ReactNode;
}

export function StatusDisc({ status, isOverTarget, size, children }: StatusDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size }, styles[status], isOverTarget && styles.overTarget]}>{children}</View>
  );
}

export function OverTargetMark(): ReactNode {
  return <Icon name="caret-up" size={MARK_SIZE} color="targetLine" />;
}

export function WeightMark(): ReactNode {
  return <View style={useStyles().weight} />;
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  empty: {},
  fromPlan: { backgroundColor: colors.track },
  edited: { backgroundColor: colors.track, borderWidth: 2, borderColor: colors.primary },
  untracked: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  overTarget: { backgroundColor: colors.warningSurface, borderColor: colors.targetLine },
  weight: {
    width: WEIGHT_MARK_SIZE,
    height: WEIGHT_MARK_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.weightSeries,
  },
}));
