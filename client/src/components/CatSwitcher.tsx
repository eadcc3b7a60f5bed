import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCats, selectSelectedCat } from '../store/selectors';
import { settingsChanged } from '../store/slices/settings';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { CatAvatar } from './CatAvatar';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export function CatSwitcher(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cats = useAppSelector(selectCats);
  const selectedCat = useAppSelector(selectSelectedCat);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerByCatId, setCenterByCatId] = useState<Record<string, number>>({});
  const selectedCenter = (selectedCat && centerByCatId[selectedCat.id]) ?? 0;

  // The cat may have been selected on another tab, outside the part of this row that is in view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedCenter - viewportWidth / 2, 0), animated: false });
  }, [selectedCenter, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={styles.row}
    >
      {cats.map((cat) => {
        const isSelected = cat.id === selectedCat?.id;
        return (
          <Touchable
            key={cat.id}
            label={cat.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(settingsChanged({ selectedCatId: cat.id }))}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenterByCatId((centers) => ({ ...centers, [cat.id]: layout.x + layout.width / 2 }))
            }
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <CatAvatar cat={cat} size={34} />
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.name}>
              {cat.name}
            </AppText>
          </Touchable>
        );
      })}
      <IconButton
        icon="add"
        label={t('common.addCat')}
        variant="raised"
        onPress={() => navigation.navigate('CatEditor', {})}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins let chips scroll to the screen edge and keep shadows from being clipped.
  viewport: { marginLeft: -spacing.gutter, marginVertical: -spacing.sm },
  row: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm, paddingLeft: spacing.gutter },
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
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { maxWidth: 140 },
}));
