import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type TabRoutes = {
  Designs: undefined;
  Gallery: undefined;
  Lore: undefined;
  Remedies: undefined;
  Settings: undefined;
};

/** Parameters are strings, as they arrive from links. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  /** With nothing saved under `id`, the design starts from `symmetry`, or as a copy of the gallery's `copyOf`. */
  Editor: { id: string; symmetry?: string; copyOf?: string };
  PaintSetup: { id: string };
  PaintSteps: { id: string };
  GalleryDetail: { id: string };
  Article: { id: string };
  RemedyEntry: { number: string };
  About: undefined;
  NotFound: undefined;
};

export const useRoutes = () => useNavigation<StackNavigationProp<StackRoutes>>();
