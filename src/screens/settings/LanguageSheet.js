import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../components';
import {LANGUAGE_NAMES} from '../../locales';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({value, label}),
);

export default function LanguageSheet({isOpen, onSelect, onClose}) {
  const {t, i18n} = useTranslation('settings');
  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
