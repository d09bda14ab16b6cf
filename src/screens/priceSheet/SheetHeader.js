import {Header, Text} from '../../components';
import {useClientName} from '../../hooks/useSession';
import {joinParts} from '../../utils/text';

/** `subject` takes the place of `title` for a text of any length, and keeps to one line. */
export default function SheetHeader({eyebrow, subject, ...headerProps}) {
  const caption = joinParts(useClientName(), eyebrow);
  const subjectLines = Boolean(subject) && (
    <>
      <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
        {caption}
      </Text>
      <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
        {subject}
      </Text>
    </>
  );
  return <Header hasBack eyebrow={subjectLines || caption} {...headerProps} />;
}
