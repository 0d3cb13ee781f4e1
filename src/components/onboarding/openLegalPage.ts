import { openURL } from 'expo-linking';

import { resolveServerUrl } from '@/api/serverUrl';
import { showErrorToast } from '@/components/ui/toast';
import type { Language } from '@/i18n';

export function openLegalPage(page: 'terms' | 'privacy', language: Language): void {
  openURL(resolveServerUrl(`/${page}?language=${language}`)).catch(showErrorToast);
}
