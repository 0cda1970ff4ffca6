import { enquiries } from '../../api/entry';
import { ListScreen } from '../../components/layout';
import { usePages } from '../../hooks/useRead';
import { EnquiryCard } from './components/EnquiryCard';

export const EnquiriesScreen = () => (
  <ListScreen
    title="Enquiries"
    pages={usePages(enquiries)}
    empty={{
      icon: 'mail-outline',
      title: 'No one has written',
      detail: 'People who cannot sign in reach the club here.',
    }}
    renderItem={(enquiry) => <EnquiryCard enquiry={enquiry} />}
  />
);
