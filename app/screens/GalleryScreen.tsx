import { GalleryGrid } from '@/src/components/gallery/GalleryGrid';

export const GalleryScreen = () => <GalleryGrid />;
