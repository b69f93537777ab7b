import { API_PREFIX, endpoints } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { serverUrl } from '@/shared/serverUrl';
import { MenuRow, showToast } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';
import { saveArchive } from './saveArchive';

export function DownloadDataRow() {
  const { t } = useTranslation('joining', { keyPrefix: 'download' });
  const online = useOnline();
  const token = useSession((session) => session.token);
  const download = useMutation({
    mutationFn: () =>
      saveArchive(
        serverUrl(API_PREFIX + endpoints.exportMyData.path),
        { authorization: `Bearer ${token}` },
        t('fileName'),
      ),
    onError: () => showToast(t('failed'), { tone: 'danger' }),
  });
  return (
    <MenuRow
      icon="download-outline"
      label={t('action')}
      hint={download.isPending ? t('busy') : undefined}
      trailing={download.isPending && <ActivityIndicator aria-hidden />}
      chevron={false}
      disabled={!online || download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
