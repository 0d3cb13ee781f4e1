import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

import { previewAdapters } from './adapters';
import { PhoneFrame } from './PhoneFrame';
import { previewStorageKeys } from './storageKeys';

const App = createApp({
  serverUrl:
    localStorage.getItem(previewStorageKeys.serverUrl) ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:8000',
  adapters: previewAdapters,
  SafeArea: PhoneFrame,
});

registerRootComponent(App);
