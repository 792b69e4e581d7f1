import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { getImageKey, type GuideImageSource } from '../content/images';

type CrossFadeProps = {
  source: GuideImageSource;
  durationMs: number;
  renderImage: (source: GuideImageSource) => ReactNode;
};

/** Fades each new `source` in over the previous one. */
export function CrossFade({ source, durationMs, renderImage }: CrossFadeProps): ReactElement {
  const [layers, setLayers] = useState([{ source, sequence: 0 }]);
  const topLayer = layers[layers.length - 1];
  if (topLayer && getImageKey(topLayer.source) !== getImageKey(source)) {
    setLayers([topLayer, { source, sequence: topLayer.sequence + 1 }]);
  }

  return (
    <>
      {layers.map((layer) => (
        <FadeIn key={layer.sequence} durationMs={layer.sequence === 0 ? 0 : durationMs}>
          {renderImage(layer.source)}
        </FadeIn>
      ))}
    </>
  );
}

function FadeIn({ durationMs, children }: { durationMs: number; children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(durationMs === 0 ? 1 : 0));

  useEffect(() => {
    // The kiosk runs in a browser, which has no native animation driver.
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: durationMs,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, durationMs]);

  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}
