import { Page } from '@/src/components/ui/Page';

export const PaintStepsScreen = () => <Page title="PaintSteps" />;
