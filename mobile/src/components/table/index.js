export { TableScreen, useIsTableWide } from './TableScreen';
export { Tick } from './Tick';
