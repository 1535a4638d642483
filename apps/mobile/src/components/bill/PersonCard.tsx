import type { BillCommand, PersonRow } from '@receipt-splitting/client';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CheckIcon } from 'react-native-heroicons/outline';
import { Avatar, Card, StatusChip, Txt } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { TogglePill } from './TogglePill';

/** The row comes spread into plain values, which `memo` can compare. */
interface PersonCardProps extends PersonRow {
  hosting: boolean;
  slow: boolean;
  offline: boolean;
  onOpen: (participantId: string) => void;
  onCommand: (command: BillCommand) => void;
}

export const PersonCard = memo(function PersonCard({
  hosting,
  slow,
  offline,
  onOpen,
  onCommand,
  ...person
}: PersonCardProps) {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const { id, name, amount, paid, balance } = person;
  const note =
    balance ?? (person.isHost ? t('people.host') : !person.hasClaim && t('people.noClaims'));
  const togglable = hosting && !person.withdrawn && (paid || person.totalCents > 0);

  return (
    <Card padded={false} className="flex-row items-center gap-2 pr-3">
      <Pressable
        role="button"
        aria-label={[name, amount, note].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        className="flex-1 flex-row items-center gap-3 p-3 pr-0 active:opacity-60"
      >
        <Avatar name={name} colorIndex={person.colorIndex} />
        <View className="flex-1">
          <Txt variant="small" weight="medium" numberOfLines={1}>
            {person.isViewer ? t('you', { name }) : name}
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
      {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
      {togglable && (
        <TogglePill
          label={t('people.paidLabel', { name })}
          text={t(paid ? 'people.paid' : 'people.markPaid')}
          icon={paid ? CheckIcon : undefined}
          on={paid}
          disabled={slow || offline}
          onChange={(on) => onCommand({ type: 'setPaid', participantId: id, paid: on })}
        />
      )}
      {!togglable && paid && <StatusChip tone="accent" label={t('people.paid')} />}
    </Card>
  );
});
