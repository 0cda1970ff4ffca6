import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme';

export const CHART_HEIGHT = 44;

export const styles = StyleSheet.create({
  glance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 32,
  },
  glanceInTitle: { width: 640, marginRight: 20 },
  chart: { flexGrow: 1, flexBasis: 260 },
  weeks: { height: CHART_HEIGHT },
  week: { flex: 1, height: '100%', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2 },
  profileLink: {
    minHeight: TOUCH_SIZE,
    marginVertical: -10,
    justifyContent: 'center',
  },
  lastExport: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 12,
  },
  stretched: { flexGrow: 1 },
});
