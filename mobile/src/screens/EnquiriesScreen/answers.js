import { noteSent } from '../../api/enquiries';
import { decideApplicants } from '../../api/queue';
import { showToast } from '../../stores/overlays';

/** Records that a letter of this kind was copied, shared or mailed. */
export async function recordAnswer({ id, applicant }, kind) {
  try {
    if (kind === 'invitation' && applicant?.stage === 'toTell')
      await decideApplicants('told', [applicant.id]);
    await noteSent(id, kind);
  } catch ({ message }) {
    showToast(`That was not noted. ${message}`, 'bad');
  }
}
