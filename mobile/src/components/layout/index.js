export { Loaded, Placeholder, Spinner } from './Loaded';
export { PagedList } from './PagedList';
export { Screen } from './Screen';
export { Row, Stack } from './Stack';
