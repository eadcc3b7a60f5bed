import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Move } from '../domain/collections';
import { IconButton } from './IconButton';

interface ReorderButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (offset: Move['offset']) => void;
}

export function ReorderButtons({ name, index, itemCount, onMove }: ReorderButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('settings.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('settings.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
