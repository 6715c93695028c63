import { useTranslation } from 'react-i18next';
import { Missing } from '@/src/components/ui/Missing';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return <Missing title={t('common.notFound')} hint={t('common.notFoundHint')} />;
}
