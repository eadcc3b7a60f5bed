import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectSelectedCat } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { CatSwitcher } from '../CatSwitcher';
import { HeadingRow } from '../HeadingRow';
import type { IconName } from '../Icon';
import { NoCatState } from '../NoCatState';
import { Screen } from '../Screen';
import { TabHeader } from '../TabHeader';

interface HistoryTabProps {
  title: string;
  noCatIcon: IconName;
  noCatMessage: string;
  /** The pill beside the title. */
  getAction: (cat: Cat) => ButtonProps | null;
  renderContent: (cat: Cat) => ReactNode;
}

/** The frame of Calendar and Graphs: the cat switcher, the title, and the selected cat's content or a prompt. */
export function HistoryTab({ title, noCatIcon, noCatMessage, getAction, renderContent }: HistoryTabProps): ReactNode {
  const cat = useAppSelector(selectSelectedCat);
  const action = cat && getAction(cat);
  const heading = (
    <HeadingRow title={title} variant="title">
      {action && <Button {...action} variant="outline" isCompact style={styles.action} />}
    </HeadingRow>
  );
  return (
    <Screen hasTabBar header={<TabHeader>{cat ? <CatSwitcher /> : heading}</TabHeader>}>
      {cat && <View style={styles.heading}>{heading}</View>}
      {cat ? renderContent(cat) : <NoCatState icon={noCatIcon} message={noCatMessage} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Always as high as the pill, so the content does not move when the pill appears.
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.xs },
  action: { paddingHorizontal: spacing.md },
});
