import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, Card, StatusChip, Txt } from '@/components/common';
import { useLaterTableView } from '@/hooks/bill/useTable';
import { billText as t } from '@/i18n';
import { PaidSwitch } from './PaidSwitch';

interface PersonCardProps {
  id: string;
  onOpen: (participantId: string) => void;
}

export function PersonCard({ id, onOpen }: PersonCardProps): ReactElement | null {
  const { person, hosting } = useLaterTableView((view) => ({
    person: view.people.get(id),
    hosting: view.hosting,
  }));
  if (!person) return null;

  const { name, colorIndex, isViewer, amount, paid, balance } = person;
  const note =
    balance ?? (person.isHost ? t('people.host') : !person.hasClaim && t('people.noClaims'));
  const togglable = hosting && !person.withdrawn && (paid || person.totalCents > 0);

  return (
    <Card padded={false} className="mb-2 flex-row items-center gap-2 pr-3">
      <Pressable
        role="button"
        aria-label={[name, amount, note].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        className="flex-1 flex-row items-center gap-3 p-3 pr-0 active:opacity-60"
      >
        <Avatar name={name} colorIndex={colorIndex} />
        <View className="flex-1">
          <Txt variant="small" weight="medium" numberOfLines={1}>
            {isViewer ? t('you', { name }) : name}
          </Txt>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Txt weight="bold" tone="accent">
              {amount}
            </Txt>
            {note ? (
              <Txt variant="caption" tone={balance ? 'warning' : 'muted'}>
                {note}
              </Txt>
            ) : null}
          </View>
        </View>
      </Pressable>
      {togglable && <PaidSwitch id={id} name={name} />}
      {!togglable && paid && <StatusChip tone="accent" label={t('people.paid')} />}
    </Card>
  );
}
