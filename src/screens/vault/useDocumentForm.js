import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {splitKind} from './documentKinds';

/** @returns {import('../../api/schema').DocumentRequest} */
export function buildDocumentFields({kind, title, issued_at, expires_at}) {
  return {...splitKind(kind), title: title.trim(), issued_at, expires_at};
}

/** A form whose values the app can propose without overwriting the user's. */
export function useDocumentForm({
  kind,
  title,
  issued_at = null,
  expires_at = null,
}) {
  const {t} = useTranslation('vault');
  const getDefaultTitle = value => (value ? t(`kinds.${value}`) : '');
  const proposals = useRef({kind, title: getDefaultTitle(kind)});
  const form = useForm({
    defaultValues: {
      file: null,
      kind,
      title: title ?? getDefaultTitle(kind),
      issued_at,
      expires_at,
    },
  });

  function proposeValue(name, value) {
    const currentValue = form.getValues(name);
    if (!currentValue || currentValue === proposals.current[name]) {
      proposals.current[name] = value;
      form.setValue(name, value, {shouldValidate: Boolean(value)});
    }
  }

  function proposeTitle() {
    proposeValue('title', getDefaultTitle(form.getValues('kind')));
  }

  return {...form, proposeValue, proposeTitle};
}
