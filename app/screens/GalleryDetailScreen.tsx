import { Page } from '@/src/components/ui/Page';

export const GalleryDetailScreen = () => <Page title="GalleryDetail" />;
