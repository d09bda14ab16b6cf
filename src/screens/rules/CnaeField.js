import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldFrame,
  Icon,
  IconButton,
  IconText,
  ListRow,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {createStyles} from '../../styles';
import {formatCnae} from '../../utils/cnae';
import CnaeSheet from './CnaeSheet';

export default function CnaeField({control, suggestions = []}) {
  const {t} = useTranslation('rules');
  const styles = useStyles();
  const sheet = useDisclosure();
  const {field} = useController({control, name: 'cnaes'});
  const cnaes = field.value;
  const isNew = cnae => cnaes.every(({code}) => code !== cnae.code);
  const newSuggestions = suggestions.filter(isNew);

  function addCnae(cnae) {
    if (isNew(cnae)) {
      field.onChange([...cnaes, cnae]);
    }
  }

  return (
    <FieldFrame label={t('cnaes.label')}>
      {cnaes.map(cnae => (
        <ListRow
          key={cnae.code}
          title={cnae.name ?? t('cnaes.unknown')}
          titleLines={4}
          subtitle={formatCnae(cnae.code)}
          trailing={
            <IconButton
              icon="close"
              label={t('common:removeItem', {label: formatCnae(cnae.code)})}
              onPress={() =>
                field.onChange(cnaes.filter(other => other !== cnae))
              }
            />
          }
          style={[styles.row, styles.selected]}
        />
      ))}
      <Button
        variant="outline"
        icon="search"
        label={t('cnaes.add')}
        onPress={sheet.open}
      />
      {newSuggestions.length > 0 && (
        <IconText icon="sparkles" iconColor="primary">
          {t('cnaes.suggestions')}
        </IconText>
      )}
      {newSuggestions.map(cnae => (
        <ListRow
          key={cnae.code}
          aria-label={t('addItem', {label: cnae.name})}
          title={cnae.name}
          titleLines={4}
          subtitle={formatCnae(cnae.code)}
          trailing={<Icon name="add" size={22} color="primary" />}
          onPress={() => addCnae(cnae)}
          style={[styles.row, styles.suggested]}
        />
      ))}
      {sheet.isOpen && <CnaeSheet onSelect={addCnae} onClose={sheet.close} />}
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  selected: {paddingRight: 0, backgroundColor: colors.primaryTint},
  suggested: {
    paddingRight: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
