import type { ReactElement } from 'react';
import { Txt } from '@/components/common';

/** Why a sheet's action failed. A toast would appear behind the sheet. */
export function Refusal({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Txt role="alert" variant="small" weight="medium" tone="danger">
      {message}
    </Txt>
  );
}
