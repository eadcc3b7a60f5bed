import type { ComponentType } from 'react';

import type { CommunityApi, ProductLookup } from './backend';
import type { Camera } from './camera';
import type { DatePickerProps } from './DeviceDatePicker';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { ImageFiles } from './imageFiles';
import type { PhotoPicker } from './photoPicker';

export interface Clock {
  getNow: () => Date;
}

/** What the app needs from outside and a test or a browser cannot run. The entry point supplies it. */
export interface Services {
  clock: Clock;
  productLookup: ProductLookup;
  communityApi: CommunityApi;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageFiles: ImageFiles;
  dialogs: Dialogs;
  documents: Documents;
  DatePicker: ComponentType<DatePickerProps>;
}
