import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, Card, StatusChip, Txt } from '@/components/common';
import { useLaterTableView, useTable } from '@/hooks/bill/useTable';
import { PaidSwitch } from '../paying/PaidSwitch';
import { PersonName } from './PersonName';

interface PersonCardProps {
  id: string;
  onOpen: (participantId: string) => void;
  onPayment: (participantId: string) => void;
}

export function PersonCard({ id, onOpen, onPayment }: PersonCardProps): ReactElement | null {
  const { words } = useTable();
  const { person, hosting } = useLaterTableView((view) => ({
    person: view.people.get(id),
    hosting: view.hosting,
  }));
  if (!person) return null;

  const { name, stem, suffix, colorIndex, isViewer, amount, note, standing } = person;
  const uneven = standing === 'short' || standing === 'over';
  return (
    <Card padded={false} className="mb-2 flex-row items-center gap-1 pr-1">
      <Pressable
        role="button"
        aria-label={[name, amount, note].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        className="min-w-0 flex-1 flex-row items-center gap-3 p-3 pr-0 active:opacity-60"
      >
        <Avatar name={stem} colorIndex={colorIndex} />
        <View className="min-w-0 flex-1">
          <PersonName
            variant="small"
            weight="medium"
            stem={stem}
            suffix={isViewer ? `${suffix} ${words.say('bill.people.you')}` : suffix}
          />
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Txt weight="bold" tone={standing === 'covered' ? 'muted' : 'accent'}>
              {amount}
            </Txt>
            {note && (
              <Txt variant="caption" tone={uneven ? 'warning' : 'muted'} className="shrink">
                {note}
              </Txt>
            )}
          </View>
        </View>
      </Pressable>
      {hosting && standing !== 'nothing' && <PaidSwitch person={person} onMore={onPayment} />}
      {!hosting && standing === 'paid' && (
        <StatusChip tone="accent" label={words.say('table.person.paid')} className="pr-2" />
      )}
    </Card>
  );
}
