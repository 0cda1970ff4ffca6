// Photo and Avatar are imported by name, which keeps them out of a visitor's first script.
export { Badge, Pill } from './Badge';
export { ActionButton, Button } from './Button';
export { Chips, Segments } from './Choices';
export { EmptyState } from './EmptyState';
export { Facts } from './Facts';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { Menu } from './Menu';
export { Notice } from './Notice';
export { Panel } from './Panel';
export { Sheet } from './Sheet';
export { Heading, Quiet, Text } from './Text';
export { Touchable } from './Touchable';
