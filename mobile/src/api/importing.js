import { http, postFile } from './client';

const PATH = '/admin/waitlist/import';

const asFields = ({ headerRow, columns }) => ({
  fields: { headerRow, columns: columns?.join() },
});

/** Names, for `useQuery`, a reading of a list that changes nothing. */
const reading = (path) => (list, choice) => ({
  queryKey: [path, { list: list.key, ...choice }],
  queryFn: () => postFile(http, path, list.part, asFields(choice)),
  meta: { isFleeting: true },
  staleTime: Infinity,
  gcTime: 0,
  networkMode: 'always',
});

export const listLayout = reading(`${PATH}/layout`);
export const importPreview = reading(`${PATH}?preview=true`);
export const importApplicants = (list, choice, intent) =>
  postFile(intent, PATH, list.part, asFields(choice));
