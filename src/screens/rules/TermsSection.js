import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components';
import CnaeField from './CnaeField';
import FormSection from './FormSection';
import KeywordField from './KeywordField';

/** The keywords and codes that the rule stores. It appears with the first of them. */
export default function TermsSection({form, isNewRule, joinBanner}) {
  const {t} = useTranslation('rules');
  const [included, cnaes] = useWatch({
    control: form.control,
    name: ['included', 'cnaes'],
  });
  const [isShown, setIsShown] = useState(!isNewRule);
  if (!isShown) {
    if (included.keywords.length + cnaes.length > 0) {
      setIsShown(true);
    }
    return null;
  }

  return (
    <FormSection title={t('form.terms')}>
      <KeywordField form={form} name="included" />
      {included.keywords.length > 1 && (
        <SwitchRow
          isPadded={false}
          title={t('join.switch')}
          subtitle={t(included.isJoined ? 'join.switchOn' : 'join.switchOff')}
          value={included.isJoined}
          onChange={isJoined =>
            form.setValue(
              'included',
              {...included, isJoined},
              {shouldDirty: true},
            )
          }
        />
      )}
      {joinBanner}
      <CnaeField control={form.control} />
    </FormSection>
  );
}
