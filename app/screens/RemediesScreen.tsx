import { Page } from '@/src/components/ui/Page';

export const RemediesScreen = () => <Page title="Remedies" />;
