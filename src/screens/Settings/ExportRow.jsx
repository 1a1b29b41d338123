import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/showErrorToast';
import { useAccountExport } from '../../hooks/useAccountExport';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function ExportRow() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const exportAccount = useAccountExport();

  const shareExport = async () => {
    const accountExport = await exportAccount();
    await sharing.shareFile({
      fileName: `gridcall-export-${accountExport.exportedAt.slice(0, 10)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(accountExport, null, 2),
    });
  };
  const { isPending: isExporting, mutate } = useAction(() => shareExport().catch(showErrorToast));

  return (
    <ListRow
      icon={Download}
      title={t('settings.data.export')}
      value={isExporting ? t('settings.data.exporting') : undefined}
      isDisabled={isExporting}
      onPress={() => mutate()}
    />
  );
}
