import { getImageKey, type GuideImageProps } from '@porchlight/guide-view';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useKioskStore } from '../lib/kiosk-store';

const RETRY_DELAY_MS = 15_000;

/** Shows a picture from the image cache. It renders nothing until then, so text never waits. */
export function CachedImage(props: GuideImageProps): ReactElement {
  return <ImageLoader key={getImageKey(props.source)} {...props} />;
}

function ImageLoader({ source: initialSource, fit }: GuideImageProps) {
  const session = useKioskStore((state) => state.session);
  // An equal source is a new object on every render; the key above handles a different one.
  const [source] = useState(initialSource);
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    let isMounted = true;
    let objectUrl: string | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function loadImage() {
      session?.loadImage(source).then(
        (blob) => {
          if (!isMounted) return;
          objectUrl = URL.createObjectURL(blob);
          setUri(objectUrl);
        },
        () => {
          if (isMounted) retryTimer = setTimeout(loadImage, RETRY_DELAY_MS);
        },
      );
    }

    loadImage();
    return () => {
      isMounted = false;
      clearTimeout(retryTimer);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    };
  }, [session, source]);

  return uri ? <Image source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} /> : null;
}
