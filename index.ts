import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/device';
import { createApp } from '@/App';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. It must hold the base URL of the API.');
}

registerRootComponent(createApp({ serverUrl, adapters: createDeviceAdapters() }));
