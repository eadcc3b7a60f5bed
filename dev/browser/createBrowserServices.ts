import { devicePhotoPicker } from '@mewtrition/client/src/services/photoPicker';
import { resizeImage } from '@mewtrition/client/src/services/resizeImage';
import type { Services } from '@mewtrition/client/src/services/services';

import { createFakeCamera } from '../fakes/camera';
import { fakeDialogs } from '../fakes/dialogs';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { createFakeImageFiles } from '../fakes/imageFiles';
import type { LaunchOptions } from '../launchOptions';
import { browserDocuments } from './documents';
import { installPolyfills } from './polyfills';

async function readAsDataUri(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  return new Promise((resolve) => reader.addEventListener('load', () => resolve(String(reader.result))));
}

export function createBrowserServices(
  options: LaunchOptions,
): Omit<Services, 'clock' | 'productLookup' | 'communityApi'> {
  installPolyfills();
  const imageFiles = createFakeImageFiles(window.localStorage);
  return {
    camera: createFakeCamera(options.camera),
    photoPicker: devicePhotoPicker,
    imageFiles: {
      ...imageFiles,
      importImage: async (sourceUri) => imageFiles.importImage(await readAsDataUri(await resizeImage(sourceUri))),
    },
    dialogs: fakeDialogs,
    documents: browserDocuments,
    DatePicker: FakeDatePicker,
  };
}
