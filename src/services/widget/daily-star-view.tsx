import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  aspectRatio,
  containerBackground,
  font,
  foregroundStyle,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { WidgetStar } from './host-types';

/** The iOS widget. Its body runs inside the widget extension, where nothing else of the app exists. */
export const dailyStar = createWidget<WidgetStar & { showTitle: boolean }>('DailyStar', (props) => {
  'widget';
  return (
    <VStack spacing={4} modifiers={[widgetURL(props.link), containerBackground('#F3EBDA', 'widget')]}>
      <Image uiImage={props.image} modifiers={[resizable(), aspectRatio({ contentMode: 'fit' })]} />
      {props.showTitle ? <Text modifiers={[font({ size: 12 }), foregroundStyle('#211C17')]}>{props.title}</Text> : null}
    </VStack>
  );
});
