import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  ArrowPathIcon,
  MagnifyingGlassMinusIcon,
  MagnifyingGlassPlusIcon,
  TrashIcon,
} from 'react-native-heroicons/outline';
import { usePhoto } from '@/api/photo';
import { Glyph, IconButton, PillButton, Spinner, Txt, type IconType } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { PhotoCanvas } from './PhotoCanvas';

/** As multiples of the viewer's width. */
const ZOOMS = [1, 1.5, 2.25, 3.5];

interface PhotoViewerProps {
  shareCode: string;
  photoIds: string[];
  height: number;
  onDelete?: (photoId: string) => void;
}

interface ToolProps {
  label: string;
  icon: IconType;
  disabled?: boolean;
  onPress: () => void;
}

/** Unlike an IconButton, it takes taps in quick succession. */
function Tool({ label, icon, disabled, onPress }: ToolProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph icon={icon} color={usePalette().accent} />
    </Pressable>
  );
}

/** A bill's photos, one at a time, with the tools to zoom and turn them. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { shareCode, photoIds, height, onDelete } = props;
  const { t } = useTranslation('editor');
  const [chosen, setChosen] = useState<string>();
  const [zoom, setZoom] = useState(0);
  const [turns, setTurns] = useState<Record<string, number>>({});
  const place = Math.max(photoIds.indexOf(chosen ?? ''), 0);
  const id = photoIds[place]!;
  const photo = usePhoto(shareCode, id);
  const quarterTurns = turns[id] ?? 0;

  return (
    <View>
      <View className="justify-center bg-page" style={{ height }}>
        {photo.data ? (
          <PhotoCanvas key={id} uri={photo.data} zoom={ZOOMS[zoom]!} quarterTurns={quarterTurns} />
        ) : photo.isFetching ? (
          <Spinner />
        ) : (
          <PillButton
            variant="plain"
            label={t('photos.retry')}
            onPress={() => void photo.refetch()}
          />
        )}
      </View>
      <View className="flex-row items-center px-2">
        <Tool
          label={t('photos.zoomOut')}
          icon={MagnifyingGlassMinusIcon}
          disabled={zoom === 0}
          onPress={() => setZoom(zoom - 1)}
        />
        <Tool
          label={t('photos.zoomIn')}
          icon={MagnifyingGlassPlusIcon}
          disabled={zoom === ZOOMS.length - 1}
          onPress={() => setZoom(zoom + 1)}
        />
        <Tool
          label={t('photos.turn')}
          icon={ArrowPathIcon}
          onPress={() => setTurns({ ...turns, [id]: (quarterTurns + 1) % 4 })}
        />
        <View className="flex-1 items-end">
          {photoIds.length > 1 && (
            <Pressable
              role="button"
              aria-label={t('photos.next', { place: place + 1, all: photoIds.length })}
              onPress={() => setChosen(photoIds[(place + 1) % photoIds.length])}
              className="min-h-11 justify-center px-3 active:opacity-60"
            >
              <Txt variant="small" weight="bold" tone="accent">
                {t('photos.place', { place: place + 1, all: photoIds.length })}
              </Txt>
            </Pressable>
          )}
        </View>
        {onDelete && (
          <IconButton
            label={t('photos.delete')}
            icon={TrashIcon}
            tone="muted"
            onPress={() => onDelete(id)}
          />
        )}
      </View>
    </View>
  );
}
