import { Page } from '@/src/components/ui/Page';

export const DesignsScreen = () => <Page title="Designs" />;
