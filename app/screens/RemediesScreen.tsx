import { RemedyList } from '@/src/components/reading/RemedyList';

export const RemediesScreen = () => <RemedyList />;
