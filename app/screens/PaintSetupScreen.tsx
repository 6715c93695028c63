import { PaintSetup } from '@/src/components/paint/PaintSetup';
import type { ScreenProps } from '@/src/hooks/useRoutes';

export const PaintSetupScreen = ({ route }: ScreenProps<'PaintSetup'>) => <PaintSetup {...route.params} />;
