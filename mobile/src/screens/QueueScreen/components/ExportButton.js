import {
  exportApplicants,
  exportMatches,
  readMatches,
} from '../../../api/queue';
import { ActionButton } from '../../../components/ui';
import { saveFile } from '../../../device/documents';
import { rememberExport } from '../../../stores/lastExport';
import { idsOf } from '../stages';

// Read before the file is, so that no one is marked told whose code is not in it.
const readIdsToTell = async (q) =>
  idsOf((await readMatches({ stage: 'toTell', q })).items);

async function fileOfTicked(entries) {
  const untold = new Set(await readIdsToTell());
  const ids = idsOf(entries);
  return {
    name: 'selected',
    toTell: ids.filter((id) => untold.has(id)),
    bytes: await exportApplicants(ids),
  };
}

const fileOfMatches = async ({ stage, q }) => ({
  name: q ? 'matches' : stage,
  toTell: ['all', 'toTell'].includes(stage) ? await readIdsToTell(q) : [],
  bytes: await exportMatches({ stage, q }),
});

/** Exports those `ticked`, or else all who match `filters`. */
export function ExportButton({ ticked, filters }) {
  async function save() {
    const { name, toTell, bytes } = await (ticked.length > 0
      ? fileOfTicked(ticked)
      : fileOfMatches(filters));
    await saveFile(`waitlist-${name}.csv`, bytes);
    if (toTell.length > 0) rememberExport(toTell);
  }

  return (
    <ActionButton compact icon="download-outline" label="Export" write={save} />
  );
}
