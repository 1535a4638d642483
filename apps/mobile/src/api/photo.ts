import { ApiError, type LiveBill } from '@receipt-splitting/client';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { afterPaint } from '@/config/afterPaint';
import { errorText } from '@/i18n';
import { photoFile } from '@/scan/photoFile';
import { showToast } from '@/store/toast';
import { fetchFile } from './client';

interface NewPhoto {
  id: string;
  uri: string;
}

const listKey = (shareCode: string) => ['photos', shareCode];
const photoKey = (shareCode: string, id: string) => ['photo', shareCode, id];

/** Throws `ApiError`, as every other call does. */
async function callPhotos(
  shareCode: string,
  path: string,
  init?: Parameters<typeof fetchFile>[1],
): Promise<Response> {
  const response = await fetchFile(`/bills/${shareCode}/photos${path}`, init).catch(() => {
    throw new ApiError(0, { code: 'unreachable', reason: 'unreachable' });
  });
  if (response.ok) return response;
  const unexpected = { code: 'unexpected', reason: 'unexpected' };
  throw new ApiError(response.status, await response.json().catch(() => unexpected));
}

async function perform(live: LiveBill, call: () => Promise<unknown>): Promise<void> {
  const outcome = await live.perform(async () => void (await call()));
  if (!outcome.ok) throw outcome.error;
}

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The bill's photos in the order of taking, with those still on their way to the server. */
export function usePhotoIds(shareCode: string): string[] {
  const { data: stored = [] } = useQuery({
    queryKey: listKey(shareCode),
    queryFn: async () => {
      await new Promise<void>(afterPaint);
      const response = await callPhotos(shareCode, '');
      const { photos } = (await response.json()) as { photos: { id: string }[] };
      return photos.map(({ id }) => id);
    },
  });
  const leaving = useMutationState({
    filters: { mutationKey: listKey(shareCode), status: 'pending' },
    select: ({ state }) => (state.variables as NewPhoto).id,
  });
  return [...new Set([...stored, ...leaving])];
}

/** One photo, as an image source. */
export function usePhoto(shareCode: string, id: string): UseQueryResult<string> {
  return useQuery({
    queryKey: photoKey(shareCode, id),
    staleTime: 'static',
    queryFn: async () => toDataUri(await (await callPhotos(shareCode, `/${id}`)).blob()),
  });
}

/** Runs behind the editor, which shows the device's copy meanwhile. The bill saves without it. */
export function useAddPhoto(
  shareCode: string,
  live: LiveBill,
): UseMutationResult<void, Error, NewPhoto> {
  const { t } = useTranslation('editor');
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: listKey(shareCode),
    mutationFn: async ({ id, uri }) => {
      queryClient.setQueryData(photoKey(shareCode, id), uri);
      const body = new FormData();
      body.append('id', id);
      body.append('photo', await photoFile(uri), 'receipt.jpg');
      await perform(live, () => callPhotos(shareCode, '', { method: 'POST', body }));
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listKey(shareCode) }),
    onError: (error) => showToast(t('photos.notKept', { why: errorText(error) })),
  });
}

export function useDeletePhoto(
  shareCode: string,
  live: LiveBill,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => perform(live, () => callPhotos(shareCode, `/${id}`, { method: 'DELETE' })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listKey(shareCode) }),
  });
}
