import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';

type Problem = 'denied' | 'unavailable' | 'insecure';

/** A browser gives the size nearest to the ideal, which is thus the camera's largest. */
const BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};

const close = (stream?: MediaStream): void => stream?.getTracks().forEach((track) => track.stop());

/**
 * Plays the back camera in `video` while the screen is in front. It never queries the permission:
 * a browser that allows the camera for one visit reports "prompt" even while it is in use.
 */
export function useCameraStream(video: RefObject<HTMLVideoElement | null>): {
  problem: Problem | undefined;
  retry: () => void;
} {
  const focused = useIsFocused();
  const [problem, setProblem] = useState<Problem | undefined>(
    navigator.mediaDevices ? undefined : 'insecure',
  );

  useEffect(() => {
    if (!focused || problem) return;
    let stream: MediaStream | undefined;
    let wanted = true;

    async function open(): Promise<void> {
      stream = undefined;
      const opened = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
      if (!wanted || !video.current) return close(opened);
      video.current.srcObject = stream = opened;
      opened.getVideoTracks()[0]?.addEventListener('ended', reopen);
    }
    function refuse({ name }: DOMException): void {
      if (wanted) setProblem(name === 'NotAllowedError' ? 'denied' : 'unavailable');
    }
    // A phone may take the camera away from a page in the background.
    function reopen(): void {
      if (!document.hidden && stream && !stream.active) open().catch(refuse);
    }

    open().catch(refuse);
    document.addEventListener('visibilitychange', reopen);
    return () => {
      wanted = false;
      document.removeEventListener('visibilitychange', reopen);
      close(stream);
    };
  }, [focused, problem, video]);

  return { problem, retry: () => setProblem(undefined) };
}
