import {useTranslation} from 'react-i18next';
import {TextField} from '../../components';

const MAX_NAME_LENGTH = 200;

export default function NameField(fieldProps) {
  const {t} = useTranslation('auth');
  return (
    <TextField
      isRequired
      label={t('name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
