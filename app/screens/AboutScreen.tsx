import { About } from '@/src/components/settings/About';

export const AboutScreen = () => <About />;
