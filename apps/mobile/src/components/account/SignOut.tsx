import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArrowRightStartOnRectangleIcon } from 'react-native-heroicons/outline';
import { signOut } from '@/api/signOut';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useConnection } from '@/store/connection';
import { hasUnsavedEdits } from '@/store/unsavedEdits';

/** Asks first only when something would be lost, or would have to wait. */
export function SignOut({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const offline = useConnection((state) => state.offline);
  const [asking, setAsking] = useState<{ unsaved: boolean } | null>(null);

  async function begin(): Promise<void> {
    const unsaved = await hasUnsavedEdits(userId);
    if (unsaved || offline) setAsking({ unsaved });
    else signOut();
  }

  return (
    <>
      <PillButton
        variant="outline"
        icon={ArrowRightStartOnRectangleIcon}
        label={t('common:settings.signOut')}
        onPress={begin}
      />
      <Sheet
        visible={asking !== null}
        title={t('signOut.title')}
        icon={ArrowRightStartOnRectangleIcon}
        onClose={() => setAsking(null)}
      >
        {asking?.unsaved && <Txt>{t('signOut.unsaved')}</Txt>}
        {offline && <Txt>{t('signOut.offline')}</Txt>}
        <PillButton label={t('signOut.stay')} onPress={() => setAsking(null)} />
        <PillButton variant="danger" label={t('signOut.anyway')} onPress={signOut} />
      </Sheet>
    </>
  );
}
