import { readAll } from '../../../api/client';
import { Row } from '../../../components/layout';
import { ActionButton } from '../../../components/ui';
import { showToast } from '../../../stores/overlays';
import { isFromStranger } from '../senders';

const MOST_AT_ONCE = 5000;

export function SelectButtons({ matches, selection }) {
  const selecting = (isWanted) => ({
    compact: true,
    write: () => readAll(matches, MOST_AT_ONCE),
    onDone(enquiries) {
      const wanted = enquiries.filter(isWanted);
      selection.add(wanted);
      if (enquiries.length >= MOST_AT_ONCE)
        showToast(
          `That covers the first ${MOST_AT_ONCE.toLocaleString()}. Close those, then select again.`,
          'caution',
        );
      else if (wanted.length === 0) showToast('There are none.', 'caution');
    },
  });
  return (
    <Row wrap gap={8}>
      <ActionButton label="Select all" {...selecting(() => true)} />
      <ActionButton label="Select strangers" {...selecting(isFromStranger)} />
    </Row>
  );
}
