import { Page } from '@/src/components/ui/Page';

export const RemedyEntryScreen = () => <Page title="RemedyEntry" />;
