import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';

/** Offers a saved rule the codes and the words of its trades. */
export default function CompletionBanner({completion}) {
  const {t} = useTranslation('rules');
  if (completion.isSuccess) {
    return <Banner tone="success" message={t('completion.done')} />;
  }
  return (
    <Banner
      tone="warning"
      icon="sparkles"
      title={t('completion.title')}
      message={t('completion.message')}
      actionLabel={t('completion.action')}
      onAction={() => completion.mutate()}
    />
  );
}
