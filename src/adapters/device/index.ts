import type { Adapters } from '../types';
import { addCalendarEvent } from './calendar';
import { startCrashReporting } from './crashReports';
import { dateTimePicker } from './dateTimePicker';
import { draftPhotos } from './draftPhotos';
import { appendFilePart, deleteCachedFiles, shareFile } from './files';
import { notifications } from './notifications';
import { optionPicker } from './optionPicker';
import { requestPhotoPermission } from './photoPermission';
import { isMapAvailable, PinMap } from './PinMap';
import { tokenStorage } from './tokenStorage';

export function createDeviceAdapters(): Adapters {
  return {
    tokenStorage,
    PinMap: isMapAvailable() ? PinMap : null,
    dateTimePicker,
    optionPicker,
    appendFilePart,
    draftPhotos,
    requestPhotoPermission,
    notifications,
    addCalendarEvent,
    shareFile,
    deleteCachedFiles,
    reportError: startCrashReporting(),
  };
}
