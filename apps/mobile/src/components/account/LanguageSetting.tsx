import { LANGUAGES, nameOfLanguage, type Language } from '@receipt-splitting/words/languages';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon, LanguageIcon } from 'react-native-heroicons/outline';
import { Mark } from '@/components/bill/Mark';
import { Card, Glyph, Sheet, Txt } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { chooseLanguage, useLanguage } from '@/i18n/language';

function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { choice = null, device } = useLanguage();
  const change = useMutation({ mutationFn: chooseLanguage, networkMode: 'always' });

  function option(language: Language | null): ReactElement {
    const label = language ? nameOfLanguage(language) : t('settings.deviceLanguage');
    const chosen = language === choice;
    const arriving = change.isPending && change.variables === language;
    return (
      <Pressable
        key={language ?? 'device'}
        role="radio"
        aria-label={label}
        aria-checked={chosen}
        accessibilityLanguage={language ?? undefined}
        disabled={change.isPending}
        onPress={() => change.mutate(language, { onSuccess: onClose })}
        className={`min-h-14 flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70 ${chosen ? 'border-accent bg-tint' : 'border-divider'}`}
      >
        <View className="flex-1">
          <Txt weight="medium">{label}</Txt>
          {!language && (
            <Txt variant="caption" tone="muted">
              {nameOfLanguage(device)}
            </Txt>
          )}
        </View>
        {(chosen || arriving) && <Mark kind={arriving ? 'slow' : 'mine'} />}
      </Pressable>
    );
  }

  return (
    <Sheet visible title={t('settings.language')} icon={LanguageIcon} onClose={onClose}>
      {change.isError && (
        <Txt role="alert" variant="small" tone="danger">
          {t('settings.languageFailed')}
        </Txt>
      )}
      <View role="radiogroup" aria-label={t('settings.language')} className="gap-2">
        {[null, ...LANGUAGES].map(option)}
      </View>
    </Sheet>
  );
}

export function LanguageSetting(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = nameOfLanguage(useLanguage((state) => state.shown));
  const [open, setOpen] = useState(false);
  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-label={`${t('settings.language')}, ${name}`}
        onPress={() => setOpen(true)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
      >
        <Glyph icon={LanguageIcon} color={palette.accent} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Txt weight="medium">{t('settings.language')}</Txt>
          <Txt tone="muted">{name}</Txt>
        </View>
        <Glyph icon={ChevronRightIcon} color={palette.muted} size={20} />
      </Pressable>
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </Card>
  );
}
