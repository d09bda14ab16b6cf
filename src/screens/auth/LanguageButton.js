import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {setLanguage} from '../../offline/languagePreference';
import LanguageSheet from '../settings/LanguageSheet';

export default function LanguageButton({style}) {
  const {t} = useTranslation('settings');
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        variant="header"
        icon="language-outline"
        label={t('language')}
        onPress={sheet.open}
        style={style}
      />
      <LanguageSheet
        isOpen={sheet.isOpen}
        onSelect={setLanguage}
        onClose={sheet.close}
      />
    </>
  );
}
