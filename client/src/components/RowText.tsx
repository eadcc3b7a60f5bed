import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keepUnitsWithNumbers } from '../i18n/lineBreaks';
import { AppText } from './AppText';

/** Joins the texts of a row into the one label that a screen reader announces. */
export function joinLabels(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}

/** Joins the facts of a subtitle, skipping those that do not apply. */
export function joinDetails(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

interface RowTextProps {
  title: string;
  subtitle?: string;
  maxTitleLines?: number;
}

/** The title and subtitle that fill the middle of a row. */
export function RowText({ title, subtitle, maxTitleLines }: RowTextProps): ReactNode {
  return (
    <View style={styles.column}>
      <AppText variant="rowTitle" numberOfLines={maxTitleLines}>
        {title}
      </AppText>
      {subtitle ? <AppText color="textSecondary">{keepUnitsWithNumbers(subtitle)}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
