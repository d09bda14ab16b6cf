import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField, SelectField, TextField} from '../../components';
import {getToday} from '../../utils/dates';
import {buildKindOptions, isCertificate} from './documentKinds';

const MAX_TITLE_LENGTH = 200;
// These always print an expiry date, and without it no reminder would be sent.
const DATED_KINDS = ['federal', 'fgts', 'cndt'];

function getExpiryHintKey(kind, expiresAt) {
  if (expiresAt) {
    return expiresAt < getToday() ? 'form.expiredHint' : 'form.reminderHint';
  }
  if (kind === 'bankruptcy') {
    return 'form.bankruptcyHint';
  }
  return isCertificate(kind) ? 'form.certificateHint' : 'form.expiryHint';
}

export default function DocumentFields({form: {control, proposeTitle}}) {
  const {t} = useTranslation('vault');
  const [kind, expiresAt] = useWatch({control, name: ['kind', 'expires_at']});
  const isExpiryRequired = DATED_KINDS.includes(kind);

  function validateExpiry(value, {issued_at}) {
    return (
      !value || !issued_at || value >= issued_at || t('form.expiryBeforeIssue')
    );
  }

  return (
    <>
      <SelectField
        isRequired
        control={control}
        name="kind"
        label={t('fields.kind')}
        placeholder={t('form.kindPlaceholder')}
        options={buildKindOptions(t)}
        rules={{onChange: proposeTitle}}
      />
      <TextField
        isRequired
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <DateField
        isRequired
        control={control}
        name="issued_at"
        label={t('fields.issuedAt')}
        placeholder={t('form.datePlaceholder')}
        maximumDate={getToday()}
        rules={{deps: ['expires_at']}}
      />
      <DateField
        control={control}
        name="expires_at"
        label={t('fields.expiresAt')}
        isRequired={isExpiryRequired}
        placeholder={t(
          isExpiryRequired ? 'form.datePlaceholder' : 'expiry.none',
        )}
        hint={t(getExpiryHintKey(kind, expiresAt))}
        rules={{validate: validateExpiry}}
      />
    </>
  );
}
