import { keepPreviousData } from '@tanstack/react-query';
import { enquiries } from '../../api/enquiries';
import { SearchBox } from '../../components/form';
import { ListScreen } from '../../components/layout/ListScreen';
import { Quiet } from '../../components/ui';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { useSeen } from '../../hooks/useSeen';
import { useSelection } from '../../hooks/useSelection';
import { ClosingBar } from './components/ClosingBar';
import { EnquiryCard } from './components/EnquiryCard';
import { SelectButtons } from './components/SelectButtons';

const NO_ENQUIRIES = {
  title: 'No one has written',
  detail: 'People who cannot sign in reach the club here.',
};
const NO_MATCHES = {
  title: 'No enquiry matches',
  detail: 'Try part of her email, or a word that she wrote.',
};

export function EnquiriesScreen() {
  const [q, box] = useSearch();
  const matches = enquiries(q ? { q } : {});
  const pages = usePages({ ...matches, placeholderData: keepPreviousData });
  const selection = useSelection(pages.items);
  useSeen('enquiries', pages);

  const header = (
    <>
      <Quiet>
        Anyone can type an email, so send a link only to the address on file.
      </Quiet>
      <SearchBox label="Search email or message" {...box} />
      {pages.items.length > 0 && !pages.isPlaceholderData && (
        <SelectButtons matches={matches} selection={selection} />
      )}
    </>
  );

  return (
    <ListScreen
      title="Enquiries"
      pages={pages}
      header={header}
      footer={
        selection.entries.length > 0 && <ClosingBar selection={selection} />
      }
      empty={{ icon: 'mail-outline', ...(q ? NO_MATCHES : NO_ENQUIRIES) }}
      renderItem={(enquiry) => (
        <EnquiryCard enquiry={enquiry} selection={selection} />
      )}
    />
  );
}
