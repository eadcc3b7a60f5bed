import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectCats, selectFoods } from '../../store/selectors';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen(): ReactNode {
  const hasExistingData = useAppSelector((state) => selectCats(state).length > 0 || selectFoods(state).length > 0);
  return <RestoreFlow hasExistingData={hasExistingData} />;
}
