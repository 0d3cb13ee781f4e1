import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useExportMyDataMutation } from '@/api/account';
import { MenuRow } from '@/components/ui/MenuRow';
import { toIstanbulTime } from '@/utils/dates';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const { shareFile } = useAdapters();
  const [exportMyData] = useExportMyDataMutation();

  async function downloadData(): Promise<void> {
    const dataExport = await exportMyData().unwrap();
    await shareFile({
      name: `denkas-${toIstanbulTime(dataExport.exportedAt).format('YYYY-MM-DD')}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(dataExport, null, 2),
    });
  }

  return (
    <MenuRow
      icon="download-outline"
      label={t('settings.download.action')}
      description={t('settings.download.description')}
      onPress={downloadData}
    />
  );
}
