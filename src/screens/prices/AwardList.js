import {useCallback, useState} from 'react';
import {PagedList} from '../../components';
import AwardCard from './AwardCard';
import AwardSheet from './AwardSheet';

function getAwardKey(award) {
  return String(award.award_id);
}

/** A `PagedList` of awards, each of which opens in a sheet. */
export default function AwardList({omittedParty, ...listProps}) {
  const [openAward, setOpenAward] = useState(null);
  const renderItem = useCallback(
    ({item}) => (
      <AwardCard
        award={item}
        omittedParty={omittedParty}
        onPress={setOpenAward}
      />
    ),
    [omittedParty],
  );
  return (
    <>
      <PagedList
        renderItem={renderItem}
        keyExtractor={getAwardKey}
        {...listProps}
      />
      {openAward && (
        <AwardSheet award={openAward} onClose={() => setOpenAward(null)} />
      )}
    </>
  );
}
