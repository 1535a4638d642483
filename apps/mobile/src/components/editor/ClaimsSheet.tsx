import { effectsOf } from '@receipt-splitting/client/table';
import { isolateName, uniqueNames } from '@receipt-splitting/core';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UsersIcon } from 'react-native-heroicons/outline';
import { useStore } from 'zustand';
import { createId } from '@/api/client';
import { Effects } from '@/components/bill/Effects';
import { PillButton, Segments, Sheet, Txt } from '@/components/common';
import { claimChanges, type ClaimChange } from '@/forms/claimChanges';
import { renewRows } from '@/forms/edits';
import { readContents } from '@/forms/readContents';
import type { Editor } from '@/hooks/editor/useEditor';
import { useWords } from '@/hooks/useWords';

interface ClaimsSheetProps {
  editor: Editor;
  onAgree: (changes: ClaimChange[]) => void;
  onClose: () => void;
}

/** Names the claims that a save would drop, pass on or move, and follows them as they change. */
export function ClaimsSheet({ editor, onAgree, onClose }: ClaimsSheetProps): ReactElement | null {
  const { form, live } = editor;
  const { t } = useTranslation('editor');
  const words = useWords();
  const bill = useSyncExternalStore(live.subscribe, () => live.getState().bill);
  const { reading } = useStore(form.view);
  const [newIds, setNewIds] = useState<ReadonlyMap<string, string>>(new Map());
  if (!bill) return null;

  const renew = renewRows(newIds);
  const { contents } = readContents(renew(form.values(), reading), reading.notation.locale);
  const effects = effectsOf(bill, { type: 'setContents', contents }, words);
  const people = uniqueNames(bill.participants);
  const sentence = ({ kind, item, name, participantIds }: ClaimChange): string =>
    t(`claims.${kind}`, {
      item: isolateName(item.name),
      newItem: isolateName(name),
      names: words.list(participantIds.map((id) => isolateName(people.get(id)!))),
    });

  function choose(itemId: string, dish: 'same' | 'other'): void {
    const next = new Map(newIds);
    if (dish === 'other') next.set(itemId, createId());
    else next.delete(itemId);
    setNewIds(next);
  }

  return (
    <Sheet visible title={t('claims.title')} icon={UsersIcon} onClose={onClose}>
      {claimChanges(bill, reading.contents).map((change) => (
        <View key={change.item.id} className="gap-2">
          <Txt>{sentence(change)}</Txt>
          {change.kind === 'renamed' && (
            <Segments
              label={change.name}
              value={newIds.has(change.item.id) ? 'other' : 'same'}
              onChange={(dish) => choose(change.item.id, dish)}
              options={[
                { value: 'same', label: t('claims.keep') },
                { value: 'other', label: t('claims.drop') },
              ]}
            />
          )}
        </View>
      ))}
      <Effects lines={effects} />
      <PillButton
        label={t('claims.confirm')}
        onPress={() => {
          form.change(renew);
          onAgree(claimChanges(bill, contents));
        }}
      />
      <PillButton variant="plain" label={t('save.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}
