import { allCollections, deleteCollection } from '../../api/curation';
import { CurationList } from '../../components/curation/CurationList';
import { labelOf } from '../../utils/labels';
import { counted } from '../../utils/wording';

export const CollectionsScreen = () => (
  <CurationList
    title="Collections"
    noun="collection"
    source={allCollections}
    editor="CollectionEditor"
    remove={deleteCollection}
    describe={({ kind, listings, order }) =>
      `${labelOf(kind)} · ${counted(listings.length, 'piece')} · position ${order}`
    }
    empty={{
      icon: 'albums-outline',
      title: 'No collections yet',
      detail: 'Press + to group pieces by occasion or season.',
    }}
  />
);
