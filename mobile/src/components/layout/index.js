export { Loaded, Placeholder, RefreshFailure } from './Loaded';
export { EditorScreen, LoadedScreen } from './LoadedScreen';
export { PagedList } from './PagedList';
export { Screen, useFirstScreen } from './Screen';
export { Row, Stack } from './Stack';
