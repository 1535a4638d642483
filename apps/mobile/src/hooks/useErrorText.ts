import { ApiError } from '@receipt-splitting/client';
import { errorText } from '@receipt-splitting/words';
import { useTranslation } from 'react-i18next';
import { SignInFailure } from '@/signIn/failure';
import { useConnection } from '@/store/connection';
import { useWords } from './useWords';

/** What to say about an error, for as long as it is true: "No connection" goes with the outage. */
export function useErrorText(error: Error | null | undefined): string | undefined {
  const { t } = useTranslation('account');
  const words = useWords();
  const offline = useConnection((state) => state.offline);
  if (!error || (error instanceof ApiError && error.status === 0 && !offline)) return undefined;
  if (!(error instanceof SignInFailure)) return errorText(words, error);
  return t(`failure.${error.kind}`, { provider: t(`provider.${error.provider}`) });
}
