import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import type { WidgetHost } from './host-types';

/** Android's widget, from modules/daily-star. Null where that module is absent, as in Expo Go. */
export function widgetHost(): WidgetHost | null {
  const native = requireOptionalNativeModule<{ publish: (json: string) => void }>('DailyStar');
  return (
    native && { folder: new Directory(Paths.document), publish: (record) => native.publish(JSON.stringify(record)) }
  );
}
