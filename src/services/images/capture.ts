import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Picture } from '@/src/core/figure/picture';
import { createQueue } from '../queue';
import { currentStage } from './stage';

const queue = createQueue();

/** Writes a picture to a PNG file, at exactly its size in pixels. Phones only. */
export const capturePng = (picture: Picture, file: File) =>
  queue(async () => {
    const stage = currentStage();
    try {
      // view-shot takes points on iOS and pixels on Android.
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const path = await captureRef(await stage.show(picture), {
        format: 'png',
        width: picture.width / scale,
        height: picture.height / scale,
        // The default way on iOS gives a blank image of a view this large, and reports success.
        useRenderInContext: true,
      });
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      // iOS gives a bare path, and Android a URL.
      await new File(path.replace(/^\//, 'file:///')).move(file, { overwrite: true });
    } finally {
      stage.clear();
    }
  });
