import { createFakeBackend } from '@mewtrition/dev/fakes/backend';
import { createFakeCamera } from '@mewtrition/dev/fakes/camera';
import { fakeDialogs } from '@mewtrition/dev/fakes/dialogs';
import { FakeDatePicker } from '@mewtrition/dev/fakes/FakeDatePicker';
import { createFakeImageFiles } from '@mewtrition/dev/fakes/imageFiles';

import { createFakeDocuments } from './fakeDocuments';

export const PICKED_PHOTO_URI = 'data:image/jpeg;base64,cGhvdG8=';

/** Sets the local date and time of Jest's fake clock, which the app's clock reads. */
export function setClock(date, time = '09:00') {
  jest.setSystemTime(new Date(`${date}T${time}`));
}

/** `images` holds the stored image files by name. */
export function createTestServices({ images = {}, ...overrides } = {}) {
  return {
    ...createFakeBackend(),
    clock: { getNow: () => new Date() },
    camera: createFakeCamera(),
    photoPicker: { pickPhoto: async () => PICKED_PHOTO_URI },
    imageFiles: createFakeImageFiles(images),
    dialogs: fakeDialogs,
    documents: createFakeDocuments(),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
