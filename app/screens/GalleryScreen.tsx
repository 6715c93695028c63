import { Page } from '@/src/components/ui/Page';

export const GalleryScreen = () => <Page title="Gallery" />;
