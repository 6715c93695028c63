import { LoreList } from '@/src/components/reading/LoreList';

export const LoreScreen = () => <LoreList />;
