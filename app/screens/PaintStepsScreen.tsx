import { PaintSteps } from '@/src/components/paint/PaintSteps';
import type { ScreenProps } from '@/src/hooks/useRoutes';

export const PaintStepsScreen = ({ route }: ScreenProps<'PaintSteps'>) => <PaintSteps {...route.params} />;
