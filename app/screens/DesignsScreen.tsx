import { MyDesigns } from '@/src/components/designs/MyDesigns';

export const DesignsScreen = () => <MyDesigns />;
