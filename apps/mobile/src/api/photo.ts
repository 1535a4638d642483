import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { photoFile } from '@/scan/photoFile';
import { showToast } from '@/store/toast';
import { fetchFile } from './client';

const photoKey = (shareCode: string) => ['photo', shareCode];
const photoPath = (shareCode: string) => `/bills/${shareCode}/photo`;

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The receipt's photo as an image source, or null when the bill has none. */
export function useReceiptPhoto(
  shareCode: string,
  enabled: boolean,
): UseQueryResult<string | null> {
  return useQuery({
    queryKey: photoKey(shareCode),
    enabled,
    staleTime: Infinity,
    queryFn: async () => {
      const response = await fetchFile(photoPath(shareCode));
      if (response.status === 404) return null;
      if (!response.ok) throw new Error(`The photo answered ${response.status}`);
      return toDataUri(await response.blob());
    },
  });
}

/** Runs behind the editor, which shows the device's copy meanwhile. The bill saves without it. */
export function usePhotoUpload(shareCode: string): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('scan');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (uri) => {
      queryClient.setQueryData(photoKey(shareCode), uri);
      const body = new FormData();
      body.append('photo', await photoFile(uri), 'receipt.jpg');
      const response = await fetchFile(photoPath(shareCode), { method: 'POST', body });
      if (!response.ok) throw new Error(`The upload answered ${response.status}`);
    },
    onError: () => showToast(t('uploadFailed')),
  });
}
