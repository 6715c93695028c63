import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { capturePng } from './capture';
import type { Exporter } from './exporter-types';

/** In the cache, which the system clears. A share target may still be reading the file after the sheet has closed. */
function exportFile(name: string) {
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const exporter: Exporter = {
  async savePng(picture, fileName) {
    // Adding only. Android's default list would ask to read photos too.
    const { granted, canAskAgain } = await requestPermissionsAsync(true, []);
    if (!granted) return canAskAgain ? 'denied' : 'blocked';
    const file = exportFile(fileName);
    await capturePng(picture, file);
    await Asset.create(file.uri);
    return 'saved';
  },

  async sharePng(picture, fileName) {
    const file = exportFile(fileName);
    await capturePng(picture, file);
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    return 'shared';
  },

  async shareSvg(svg, fileName) {
    const file = exportFile(fileName);
    file.write(svg);
    await shareAsync(file.uri, { mimeType: 'image/svg+xml', UTI: 'public.svg-image' });
    return 'shared';
  },
};
