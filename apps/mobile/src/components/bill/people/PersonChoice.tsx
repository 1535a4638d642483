import type { Person } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { UsersIcon } from 'react-native-heroicons/outline';
import { Avatar, IconBadge, Txt } from '@/components/common';
import { Mark } from '../Mark';

interface PersonChoiceProps {
  person: Person | 'everyone';
  kind: 'checkbox' | 'radio';
  chosen: boolean;
  onPress: () => void;
}

export function PersonChoice({ person, kind, chosen, onPress }: PersonChoiceProps): ReactElement {
  const { t } = useTranslation(['bill', 'table']);
  const everyone = person === 'everyone';
  const name = everyone ? t('item.everyone') : person.name;
  return (
    <Pressable
      role={kind}
      aria-label={name}
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-card border px-3 py-2 active:opacity-60 ${chosen ? 'border-accent bg-tint' : 'border-divider'}`}
    >
      {everyone ? (
        <IconBadge icon={UsersIcon} size={32} />
      ) : (
        <Avatar name={person.stem} colorIndex={person.colorIndex} size={32} />
      )}
      <Txt weight="medium" className="min-w-0 flex-1">
        {!everyone && person.isViewer ? t('table:you', { name }) : name}
      </Txt>
      {chosen || kind === 'checkbox' ? (
        <Mark kind={chosen ? 'mine' : 'free'} />
      ) : (
        <View className="h-7 w-7 rounded-full border-[1.5px] border-field" />
      )}
    </Pressable>
  );
}
