import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { guardIfOverTap, Txt } from '@/components/common';
import { isAmountKey, rowIdOf } from '@/forms/contents';
import type { Editor } from '@/hooks/editor/useEditor';

const withSign = (sign: string) => (text: string) => text.replace(/[+×]$/, '') + sign;

const KEYS = [
  { name: 'plus', sign: '+', press: withSign('+') },
  { name: 'times', sign: '×', press: withSign('×') },
  {
    name: 'minus',
    sign: '+/−',
    press: (text: string) => (text.startsWith('-') ? text.slice(1) : `-${text}`),
  },
] as const;

/** The signs that a phone's decimal keypad lacks, shown while an amount is being typed. */
export function AmountKeys({ editor: { form, focus } }: { editor: Editor }): ReactElement | null {
  const { t } = useTranslation('editor');
  const field = useStore(focus.active, (key) => (key && isAmountKey(key) ? key : null));
  if (!field) return null;
  return (
    <View ref={guardIfOverTap} collapsable={false} className="-my-3 flex-row self-end">
      {KEYS.filter(({ name }) => name !== 'minus' || rowIdOf(field)).map(
        ({ name, sign, press }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={t(`keys.${name}`)}
            tabIndex={-1}
            onPress={() => {
              form.type(field, press(form.text(field)));
              focus.moveTo(field);
            }}
            className="h-11 w-14 items-end justify-center active:opacity-60"
          >
            <View className="h-8 w-12 items-center justify-center rounded-lg bg-tint">
              <Txt weight="medium" tone="accent">
                {sign}
              </Txt>
            </View>
          </Pressable>
        ),
      )}
    </View>
  );
}
