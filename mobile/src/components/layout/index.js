// ListScreen is imported by name, which keeps FlatList out of a visitor's first script.
export { BarePage } from './BarePage';
export { Loaded, Placeholder, RefreshFailure } from './Loaded';
export { EditorScreen, LoadedScreen } from './LoadedScreen';
export { Screen, useFirstScreen } from './Screen';
export { Row, Stack } from './Stack';
