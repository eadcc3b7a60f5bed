import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { filterPlanItems } from '../../domain/plan';
import type { Cat, Portion } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectAllPlanItems, selectCats } from '../../store/selectors';

export function EmptyPlan({ cat, onCopy }: { cat: Cat; onCopy: (portions: Portion[]) => void }): ReactNode {
  const { t } = useTranslation();
  const planItems = useAppSelector(selectAllPlanItems);
  const otherPlans = useAppSelector(selectCats)
    .map(({ id, name }) => ({ id, name, items: filterPlanItems(planItems, id) }))
    .filter(({ id, items }) => id !== cat.id && items.length > 0);

  return (
    <Card>
      <EmptyState
        icon="restaurant-outline"
        title={t('plan.emptyTitle', { name: cat.name })}
        message={t('plan.emptyMessage')}
      />
      {otherPlans.map(({ id, name, items }) => (
        <Button
          key={id}
          label={t('plan.copyFrom', { name })}
          icon="copy-outline"
          variant="outline"
          isCompact
          onPress={() => onCopy(items)}
        />
      ))}
    </Card>
  );
}
