import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateKey } from '../domain/dates';
import type { Portion } from '../domain/schemas';

/** Where a food that is chosen in Food Picker goes. The library only lists and edits foods. */
export type FoodDestination =
  { kind: 'day'; catId: string; date: DateKey } | { kind: 'plan'; catId: string } | { kind: 'library' };

/** The result of a barcode lookup. `name` is null when the product was not found. */
export interface ProductPrefill {
  barcode: string;
  name: string | null;
  imageUrl: string | null;
}

export type TabParams = {
  Home: undefined;
  Calendar: undefined;
  Graphs: undefined;
  Community: undefined;
};

export type StackParams = {
  Tabs: undefined;
  CatEditor: { catId?: string };
  PlanEditor: { catId: string; addedPortion?: Portion };
  FoodPicker: { destination: FoodDestination; selectedFoodId?: string };
  /** With `destination`, saving returns to that Food Picker. Without it, saving offers today and the plan. */
  FoodEditor: { destination?: FoodDestination; foodId?: string; product?: ProductPrefill };
  Scanner: { destination?: FoodDestination };
  DayDetail: { catId: string; date: DateKey };
  UntrackedRange: { catId: string; date: DateKey };
  VetReport: { catId: string };
  Settings: { isSharingFirst: true } | undefined;
  Labels: { kind: 'categories' | 'tags' };
  DataStorage: undefined;
  Restore: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
