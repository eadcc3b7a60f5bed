import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCats, selectSelectedCat } from '../store/selectors';
import { settingsChanged } from '../store/slices/settings';
import { spacing } from '../theme/tokens';
import { CatChip } from './CatChip';
import { EdgeFade } from './EdgeFade';
import { IconButton } from './IconButton';

/** How much of the row stays in view after the selected chip, to show that it continues. */
const TRAILING_MARGIN = 44;

export function CatSwitcher(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cats = useAppSelector(selectCats);
  const selectedCat = useAppSelector(selectSelectedCat);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [rightEdgeByCatId, setRightEdgeByCatId] = useState<Record<string, number>>({});
  const selectedRightEdge = (selectedCat && rightEdgeByCatId[selectedCat.id]) ?? 0;
  const scrollOffset = Math.max(selectedRightEdge + TRAILING_MARGIN - viewportWidth, 0);

  // The cat may have been selected on another tab, outside the part of this row that is in view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, selectedRightEdge, isMotionReduced]);

  return (
    <View style={styles.viewport} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {cats.map((cat) => (
          <CatChip
            key={cat.id}
            cat={cat}
            isSelected={cat.id === selectedCat?.id}
            onPress={() => dispatch(settingsChanged({ selectedCatId: cat.id }))}
            onLayout={({ nativeEvent: { layout } }) =>
              setRightEdgeByCatId((edges) => ({ ...edges, [cat.id]: layout.x + layout.width }))
            }
          />
        ))}
        <IconButton
          icon="add"
          label={t('common.addCat')}
          variant="raised"
          onPress={() => navigation.navigate('CatEditor', {})}
        />
      </ScrollView>
      <EdgeFade edge="right" size={spacing.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let chips scroll to the screen edge and keep shadows from being clipped.
  viewport: { marginLeft: -spacing.gutter, marginRight: -spacing.xs, marginVertical: -spacing.sm },
  row: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
