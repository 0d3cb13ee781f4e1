import type { Adapters, Tokens } from '@/adapters/types';
import { OptionList } from '@/components/ui/OptionList';

import { previewStorageKeys } from '../storageKeys';
import { DateTimeInput } from './DateTimeInput';
import { draftPhotos } from './draftPhotos';
import { DrawnMap } from './DrawnMap';
import { readJson, writeJson } from './localJson';
import { notifications } from './notifications';

export const previewAdapters: Adapters = {
  tokenStorage: {
    readTokens: () => Promise.resolve(readJson<Tokens>(previewStorageKeys.tokens)),
    writeTokens: (tokens) => writeJson(previewStorageKeys.tokens, tokens),
    deleteTokens: () => writeJson(previewStorageKeys.tokens, null),
  },
  PinMap: DrawnMap,
  dateTimePicker: { presentation: 'inline', Picker: DateTimeInput },
  optionPicker: { presentation: 'inline', Picker: OptionList },
  async appendFilePart(form, fieldName, { uri, name }) {
    const response = await fetch(uri);
    form.append(fieldName, await response.blob(), name);
  },
  draftPhotos,
  requestPhotoPermission: () =>
    Promise.resolve(readJson<string>(previewStorageKeys.photoPermission) !== 'denied'),
  notifications,
  addCalendarEvent: (event) => writeJson(previewStorageKeys.calendarEvent, event),
  shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
  deleteCachedFiles: () => Promise.resolve(),
  reportError: (error) => console.error(error),
};
