import { Page } from '@/src/components/ui/Page';

export const EditorScreen = () => <Page title="Editor" />;
