import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  onStep: () => void;
}

/** Steps once for a tap, and repeatedly while held. */
export function StepButton({ icon, label, onStep }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      label={label}
      onPress={onStep}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} size={28} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
