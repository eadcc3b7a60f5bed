import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListSection } from '../../components/ListSection';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { THUMBNAIL_SIZE } from './ProductThumbnail';

const TITLE_WIDTHS = ['75%', '60%', '80%', '55%', '70%'] as const;

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('community.loading')}>
      <ListSection>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.thumbnail} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.detailLine]} />
            </View>
          </View>
        ))}
      </ListSection>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md, opacity: 0.7 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radii.round, backgroundColor: colors.border },
  detailLine: { width: '45%', height: spacing.sm },
}));
