import { Icon, Touchable } from '../ui';
import { useTableStyles } from './styles';

/** The checkbox of `item` in a `useSelection`. With Shift it takes a range. */
export function Tick({ item, selection, children, ...props }) {
  const isTicked = selection.has(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => selection.toggle(item)}
      onShiftPress={() => selection.toggle(item, true)}
      style={useTableStyles().tick}
      {...props}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isTicked ? 'accent' : 'quiet'}
      />
      {children}
    </Touchable>
  );
}
