import { enquiries } from '../../api/entry';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { usePages } from '../../hooks/useRead';
import { EnquiryCard } from './components/EnquiryCard';

export const EnquiriesScreen = () => (
  <Screen title="Enquiries" width="list" hasOwnScroll>
    <PagedList
      pages={usePages(enquiries)}
      empty={
        <EmptyState
          icon="mail-outline"
          title="No one has written"
          detail="People who cannot sign in reach the club here."
        />
      }
      renderItem={(enquiry) => <EnquiryCard enquiry={enquiry} />}
    />
  </Screen>
);
