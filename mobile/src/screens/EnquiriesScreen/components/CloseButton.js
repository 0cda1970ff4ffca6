import { closeEnquiries } from '../../../api/enquiries';
import { ActionButton } from '../../../components/ui';
import { showToast } from '../../../stores/overlays';
import { counted, fewNamed } from '../../../utils/wording';
import { isFromStranger, senderName } from '../senders';

const inWords = (count) => counted(count, 'enquiry', 'enquiries');

/** Names the members and applicants who would be left with no answer. */
function warningAbout(enquiries) {
  const unanswered = enquiries.filter(
    (enquiry) => !isFromStranger(enquiry) && enquiry.answers.length === 0,
  );
  const names = [...new Set(unanswered.map(senderName))];
  if (names.length === 0) return '';
  return ` Nothing has been sent from here to ${fewNamed(names)}.`;
}

function questionAbout(enquiries) {
  const isOne = enquiries.length === 1;
  const which = isOne
    ? `the enquiry from ${senderName(enquiries[0])}`
    : inWords(enquiries.length);
  return {
    title: `Close ${which}?`,
    detail: `${isOne ? 'It is' : 'They are'} erased for every admin.${warningAbout(enquiries)}`,
    yes: isOne ? 'Close enquiry' : 'Close enquiries',
  };
}

export function CloseButton({ label, enquiries, selection }) {
  const ids = enquiries.map(({ id }) => id);
  return (
    <ActionButton
      compact
      kind="danger"
      label={label}
      question={questionAbout(enquiries)}
      write={() => closeEnquiries(ids)}
      onDone={(closed) => {
        showToast(closed > 0 ? `${inWords(closed)} closed` : 'Already closed');
        selection.drop(ids);
      }}
    />
  );
}
