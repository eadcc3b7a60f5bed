import type { Translation } from '../translation';
import * as backup from './backup';
import * as cats from './cats';
import * as common from './common';
import * as community from './community';
import * as foods from './foods';
import * as history from './history';
import * as meals from './meals';
import * as settings from './settings';

export const de: Translation = {
  ...common,
  ...cats,
  ...foods,
  ...meals,
  ...history,
  ...community,
  ...settings,
  ...backup,
};
