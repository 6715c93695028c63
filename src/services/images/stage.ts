import type { View } from 'react-native';
import type { Picture } from '@/src/core/figure/picture';

/** A hidden view that can lay a picture out, so that a phone can capture it. */
export interface Stage {
  show: (picture: Picture) => Promise<View>;
  clear: () => void;
}

let mounted: Stage | null = null;

export const mountStage = (stage: Stage | null) => void (mounted = stage);

export function currentStage(): Stage {
  if (!mounted) throw new Error('No capture stage is mounted');
  return mounted;
}
