import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, FieldFrame} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatCnae} from '../../utils/cnae';
import CnaeSheet from './CnaeSheet';
import RemovableRow from './RemovableRow';
import {useCollapsedList} from './useCollapsedList';

const COLLAPSED_COUNT = 2;

export default function CnaeField({control}) {
  const {t} = useTranslation('rules');
  const sheet = useDisclosure();
  const {field} = useController({control, name: 'cnaes'});
  const cnaes = field.value;
  const {shownEntries, toggle} = useCollapsedList(
    cnaes,
    COLLAPSED_COUNT,
    'cnaes.showAll',
  );
  const omitCnae = cnae => cnaes.filter(({code}) => code !== cnae.code);

  return (
    <FieldFrame label={t('cnaes.label')}>
      {shownEntries.map(cnae => (
        <RemovableRow
          key={cnae.code}
          label={formatCnae(cnae.code)}
          title={cnae.name ?? t('cnaes.unknown')}
          titleLines={4}
          subtitle={formatCnae(cnae.code)}
          onRemove={() => field.onChange(omitCnae(cnae))}
        />
      ))}
      {toggle}
      <Button
        variant="outline"
        icon="search"
        label={t('cnaes.add')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CnaeSheet
          onSelect={cnae => field.onChange([cnae, ...omitCnae(cnae)])}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
