import {Header} from '../../components';
import {useClientName} from '../../hooks/useSession';
import {joinParts} from '../../utils/text';

export default function SheetHeader({eyebrow, ...headerProps}) {
  const clientName = useClientName();
  return (
    <Header hasBack eyebrow={joinParts(clientName, eyebrow)} {...headerProps} />
  );
}
