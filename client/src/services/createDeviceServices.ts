import { createBackendClient } from './backend';
import { deviceCamera } from './camera';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDialogs } from './dialogs';
import { deviceDocuments } from './documents';
import { deviceImageFiles } from './imageFiles';
import { devicePhotoPicker } from './photoPicker';
import type { Services } from './services';

/** Without `apiUrl`, barcode lookup and Community behave as they do offline. */
export function createDeviceServices(apiUrl: string | undefined): Services {
  return {
    ...createBackendClient(apiUrl),
    clock: { getNow: () => new Date() },
    camera: deviceCamera,
    photoPicker: devicePhotoPicker,
    imageFiles: deviceImageFiles,
    dialogs: deviceDialogs,
    documents: deviceDocuments,
    DatePicker: DeviceDatePicker,
  };
}
