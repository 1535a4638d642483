import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraIcon } from 'react-native-heroicons/outline';
import { StateNotice } from '@/components/common';
import { useCameraStream } from '@/hooks/scan/useCameraStream.web';
import { drawPhoto } from '@/scan/drawPhoto.web';
import { Viewfinder, type CameraProps } from './Viewfinder';

const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** The browser's camera. expo-camera cannot ask for a size there, and so gets 640 × 480. */
export function Camera({ onCapture }: CameraProps): ReactElement {
  const { t } = useTranslation('scan');
  const video = useRef<HTMLVideoElement>(null);
  const [playing, setPlaying] = useState(false);
  const { problem, retry } = useCameraStream(video);

  if (problem === 'insecure')
    return <StateNotice icon={CameraIcon} title={t('noCamera')} message={t('cameraNeedsHttps')} />;
  if (problem) {
    return (
      <StateNotice
        icon={CameraIcon}
        title={t(problem === 'denied' ? 'denied' : 'noCamera')}
        message={t(problem === 'denied' ? 'deniedInBrowser' : 'cameraUnavailable')}
        actionLabel={t('retry')}
        onAction={retry}
      />
    );
  }

  function takePhoto(): Promise<string> {
    const frame = video.current!;
    return drawPhoto(frame, { width: frame.videoWidth, height: frame.videoHeight });
  }
  return (
    <Viewfinder ready={playing} takePhoto={takePhoto} onCapture={onCapture}>
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={FILL}
        onLoadedData={() => setPlaying(true)}
        onEmptied={() => setPlaying(false)}
      />
    </Viewfinder>
  );
}
