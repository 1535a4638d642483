import { LIMITS } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlusIcon } from 'react-native-heroicons/outline';
import { createId } from '@/api/client';
import { PillButton, Segments, Txt } from '@/components/common';
import { addAdjustment, setFields } from '@/forms/edits';
import type { Editor } from '@/hooks/editor/useEditor';
import { BillFieldInput } from './BillFieldInput';
import { TipChips } from './TipChips';

const EXTRAS = ['service', 'discount'] as const;
const HALF = 'min-w-36 flex-1';

interface ChargeFieldsProps {
  editor: Editor;
  onAdjust: (adjustmentId: string) => void;
}

export function ChargeFields({ editor, onAdjust }: ChargeFieldsProps): ReactElement {
  const { form, focus } = editor;
  const { t } = useTranslation('editor');
  const { tipKind, tipMode, used, crowded } = useWatch({
    control: form.control,
    compute: (values) => ({
      tipKind: values.tipKind,
      tipMode: values.tipMode,
      used: EXTRAS.filter((name) => values[name] !== ''),
      crowded: values.adjustments.length >= LIMITS.adjustments,
    }),
  });
  // A field that has appeared stays, also while it is emptied.
  const [asked, setAsked] = useState(used);
  const extras = EXTRAS.filter((name) => asked.includes(name) || used.includes(name));
  if (extras.length > asked.length) setAsked(extras);
  const tip = tipKind === 'amount' ? 'tipAmount' : 'tipPercent';

  function adjustSomeItems(): void {
    const id = createId();
    form.change(addAdjustment({ id, kind: 'discount', amount: '', itemIds: [], label: '' }));
    onAdjust(id);
  }

  return (
    <View className="gap-3">
      <Txt role="heading" variant="section">
        {t('charges.heading')}
      </Txt>
      <View className="flex-row flex-wrap gap-3">
        <BillFieldInput editor={editor} name="tax" next={tip} className={HALF} />
        <BillFieldInput editor={editor} key={tip} name={tip} next={extras[0]} className={HALF} />
      </View>
      <TipChips editor={editor} />
      <View className="gap-1">
        <Txt aria-hidden variant="small" weight="medium">
          {t('charges.tipMode')}
        </Txt>
        <Segments
          label={t('charges.tipMode')}
          value={tipMode}
          onChange={(mode) => form.change(setFields({ tipMode: mode }))}
          options={[
            { value: 'proportional', label: t('charges.proportional') },
            { value: 'even', label: t('charges.even') },
          ]}
        />
        <Txt variant="caption" tone="muted">
          {t(`charges.${tipMode}Help`)}
        </Txt>
      </View>
      {extras.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {extras.map((name, index) => (
            <BillFieldInput
              key={name}
              editor={editor}
              name={name}
              next={extras[index + 1]}
              className={HALF}
            />
          ))}
        </View>
      )}
      <View className="-mx-3 flex-row flex-wrap">
        {EXTRAS.filter((name) => !extras.includes(name)).map((name) => (
          <PillButton
            key={name}
            variant="plain"
            icon={PlusIcon}
            label={t(`fields.${name}`)}
            aria-label={t(`charges.add.${name}`)}
            onPress={() => {
              setAsked([...asked, name]);
              focus.moveTo(name);
            }}
          />
        ))}
        {!crowded && (
          <PillButton
            variant="plain"
            icon={PlusIcon}
            label={t('adjustment.add')}
            onPress={adjustSomeItems}
          />
        )}
      </View>
    </View>
  );
}
