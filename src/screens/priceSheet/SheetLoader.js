import {Header, QueryView, Screen} from '../../components';
import {useOpportunity} from '../../hooks/useOpportunities';
import {usePriceSheet} from '../../hooks/usePriceSheet';

/** Renders `children({card, query})`, where `query` has the sheet, once both have loaded. */
export default function SheetLoader({opportunityId, title, children}) {
  const cardQuery = useOpportunity(opportunityId);
  const query = usePriceSheet(opportunityId);
  if (cardQuery.data && query.data) {
    return children({card: cardQuery.data, query});
  }
  return (
    <Screen>
      <Header hasBack title={title} />
      <QueryView query={cardQuery.data ? query : cardQuery} />
    </Screen>
  );
}
