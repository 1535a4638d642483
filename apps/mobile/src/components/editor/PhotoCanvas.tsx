import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';

interface PhotoCanvasProps {
  uri: string;
  /** At 1, the photo is as wide as the canvas. */
  zoom: number;
  quarterTurns: number;
}

/** A photo that scrolls both ways. Zooming keeps the line at the top of the view where it is. */
export function PhotoCanvas({ uri, zoom, quarterTurns }: PhotoCanvasProps): ReactElement {
  const { t } = useTranslation('editor');
  const [canvasWidth, setCanvasWidth] = useState(0);
  const [ratio, setRatio] = useState(0.5);
  const scroller = useRef<ScrollView>(null);
  const scrolledPart = useRef(0);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setRatio(width / height));
  }, [uri]);

  const sideways = quarterTurns % 2 === 1;
  const width = canvasWidth * zoom;
  const height = sideways ? width * ratio : width / ratio;
  const upright = sideways ? { width: height, height: width } : { width, height };
  useEffect(() => {
    scroller.current?.scrollTo({ y: scrolledPart.current * height, animated: false });
  }, [height]);

  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolledPart.current = nativeEvent.contentOffset.y / height)}
      onLayout={({ nativeEvent }) => setCanvasWidth(nativeEvent.layout.width)}
    >
      <ScrollView horizontal nestedScrollEnabled keyboardShouldPersistTaps="always">
        <View className="items-center justify-center overflow-hidden" style={{ width, height }}>
          <Image
            source={{ uri }}
            accessible
            aria-label={t('photos.photo')}
            style={{ ...upright, transform: [{ rotate: `${quarterTurns * 90}deg` }] }}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}
