import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconType } from './Glyph';
import { IconBadge } from './IconBadge';
import { PillButton } from './PillButton';
import { Txt } from './Txt';

export interface StateNoticeProps {
  title: string;
  message?: string;
  icon?: IconType;
  actionLabel?: string;
  onAction?: () => void;
}

/** Fills a screen that is empty or failed to load, and says what to do next. */
export function StateNotice({
  title,
  message,
  icon,
  actionLabel,
  onAction,
}: StateNoticeProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      {icon && <IconBadge icon={icon} size={80} />}
      <Txt role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Txt>
      {message ? (
        <Txt variant="small" tone="muted" className="text-center">
          {message}
        </Txt>
      ) : null}
      {actionLabel && onAction ? (
        <PillButton label={actionLabel} onPress={onAction} className="mt-4 min-w-48" />
      ) : null}
    </View>
  );
}
