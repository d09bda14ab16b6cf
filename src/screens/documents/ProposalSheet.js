import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, OptionRow, Sheet} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useHasUnsentSheetEdits} from '../../hooks/useProposals';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

const MAX_NAMED_LOT_COUNT = 5;

export function describeVersion(t, {item_count: count, total}) {
  return joinParts(
    t('proposal.itemCount', {count}),
    total && formatMoney(total),
  );
}

export function describeMissingSections(t, names) {
  const sections = names.map(name => t(`profile.missing.${name}`)).join(', ');
  return t('profile.incomplete', {sections});
}

/** Only an initial proposal is ever sent without its bidder's name. */
function listChoices(versions) {
  return versions.flatMap(version => [
    {key: version.prices, version, isAnonymous: false},
    ...(version.prices === 'initial'
      ? [{key: 'anonymous', version, isAnonymous: true}]
      : []),
  ]);
}

function listNotes(t, {version, isAnonymous}, identifyingTerms) {
  const counts = {
    unpriced: version.unpriced_item_count,
    lost: version.lost_item_count,
    ownBrand: isAnonymous ? version.own_brand_item_count : 0,
  };
  const names = [
    ...Object.keys(counts).filter(name => counts[name] > 0),
    ...(isAnonymous ? identifyingTerms : []),
  ];
  return names.map(name => t(`proposal.notes.${name}`, {count: counts[name]}));
}

export default function ProposalSheet({opportunityId, overview, onClose}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const {versions, missing_profile_sections: missingSections} = overview;
  const [selectedKey, setSelectedKey] = useState(versions.at(-1).prices);
  const choices = listChoices(versions);
  const choice = choices.find(({key}) => key === selectedKey) ?? choices[0];
  const {version, isAnonymous} = choice;
  const notes = listNotes(t, choice, overview.identifying_terms);
  const lots = version.incomplete_lots;
  const isOnline = useIsOnline();
  const hasUnsentEdits = useHasUnsentSheetEdits(opportunityId);
  const canGenerate = isOnline && !hasUnsentEdits;

  function openProfile() {
    onClose();
    navigation.navigate('CompanyProfile');
  }

  function generateFile(format) {
    onClose();
    navigation.navigate('GeneratedFile', {
      opportunityId,
      kind: 'proposal',
      params: {format, prices: version.prices, anonymous: isAnonymous},
      fileName: `${isAnonymous ? version.anonymous_file_stem : version.file_stem}.${format}`,
    });
  }

  return (
    <Sheet
      isOpen
      title={t('proposal.generate')}
      onClose={onClose}
      footer={
        <>
          <Button
            isExpanded
            variant="secondary"
            label={t('proposal.xlsx')}
            disabled={!canGenerate}
            onPress={() => generateFile('xlsx')}
          />
          <Button
            isExpanded
            label={t('proposal.pdf')}
            disabled={!canGenerate}
            onPress={() => generateFile('pdf')}
          />
        </>
      }>
      {!canGenerate && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t(isOnline ? 'proposal.unsentEdits' : 'proposal.offline')}
        />
      )}
      <View role="radiogroup">
        {choices.map(entry => (
          <OptionRow
            key={entry.key}
            role="radio"
            option={{
              label: t(`proposal.versions.${entry.key}`),
              description: entry.isAnonymous
                ? t('proposal.anonymousHint')
                : describeVersion(t, entry.version),
            }}
            isChecked={entry === choice}
            onPress={() => setSelectedKey(entry.key)}
          />
        ))}
      </View>
      {!isAnonymous && missingSections.length > 0 && (
        <Banner
          tone="warning"
          message={describeMissingSections(t, missingSections)}
          actionLabel={t('profile.title')}
          onAction={openProfile}
        />
      )}
      {lots.length > 0 && (
        <Banner
          tone="warning"
          message={t('proposal.incompleteLots', {
            count: lots.length,
            lots:
              lots.slice(0, MAX_NAMED_LOT_COUNT).join(', ') +
              (lots.length > MAX_NAMED_LOT_COUNT ? '…' : ''),
          })}
        />
      )}
      {notes.length > 0 && <Banner tone="neutral" message={notes.join(' ')} />}
    </Sheet>
  );
}
