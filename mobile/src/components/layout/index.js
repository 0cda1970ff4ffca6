export { ListScreen } from './ListScreen';
export { Loaded, Placeholder, RefreshFailure } from './Loaded';
export { EditorScreen, LoadedScreen } from './LoadedScreen';
export { Screen, useFirstScreen } from './Screen';
export { Row, Stack } from './Stack';
