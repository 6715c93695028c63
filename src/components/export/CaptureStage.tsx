import { useEffect, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SignPaths } from '@/src/components/sign/SignPicture';
import { frameOf, type Picture } from '@/src/core/figure/picture';
import { mountStage } from '@/src/services/images/stage';

interface Job {
  picture: Picture;
  onReady: (view: View) => void;
}

function Staged({ picture, onReady }: Job) {
  const view = useRef<View>(null);
  // Two frames let the native side mount and draw what was just committed.
  useEffect(() => void requestAnimationFrame(() => requestAnimationFrame(() => onReady(view.current!))), [onReady]);

  const [width, height] = [picture.width / PixelRatio.get(), picture.height / PixelRatio.get()];
  const { viewBox, backdrop, ...frame } = frameOf(picture);
  return (
    <View aria-hidden style={{ position: 'absolute', left: -width - 10, top: 0 }}>
      <View ref={view} testID="capture-stage" collapsable={false} style={{ width, height }}>
        {/* A number here would be cut to whole points, and leave a clear strip at the edge. */}
        <Svg width="100%" height="100%" viewBox={viewBox}>
          {backdrop && <Rect {...frame} fill={backdrop} />}
          <SignPaths sign={picture.sign} />
        </Svg>
      </View>
    </View>
  );
}

/** Lays a picture out beside the screen at one device pixel for each of its own, so that its capture is sharp. */
export function CaptureStage() {
  const [job, setJob] = useState<Job | null>(null);
  useEffect(() => {
    mountStage({
      show: (picture) => new Promise((onReady) => setJob({ picture, onReady })),
      clear: () => setJob(null),
    });
    return () => mountStage(null);
  }, []);
  return job && <Staged {...job} />;
}
