import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import type { Cat } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectPlanEntries } from '../../store/selectors';
import { radii, spacing } from '../../theme/tokens';

/** The next step for a cat without a plan. It shows nothing once there is one. */
export function PlanPrompt({ cat }: { cat: Cat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlan = useAppSelector((state) => selectPlanEntries(state, cat.id).length > 0);
  if (hasPlan) return null;
  return (
    <Gradient name="panel" style={styles.panel}>
      <ListRow
        leading={<IconDisc icon="restaurant-outline" background="surface" />}
        title={t('home.noPlanTitle', { name: cat.name })}
        subtitle={t('home.noPlanMessage')}
      />
      <Button label={t('home.setPlan')} onPress={() => navigation.navigate('PlanEditor', { catId: cat.id })} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg, paddingTop: spacing.xs, borderRadius: radii.card } });
