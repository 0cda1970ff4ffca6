// A member chooses her name and photo, but cannot draw in brass around or beside them.
import { corners, stylesHook, tint } from '../../theme';
import { Row } from '../layout';
import { Icon, Text } from '../ui';

const useStyles = stylesHook((colours) => ({
  outline: { borderWidth: 1, borderColor: colours.brass },
  mark: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: corners.pill,
    backgroundColor: tint(colours.brass),
  },
}));

export const useClubOutline = () => useStyles().outline;

export const ClubMark = () => (
  <Row gap={4} style={useStyles().mark}>
    <Icon name="shield-checkmark" size={14} tone="brass" />
    <Text variant="caps" tone="brass">
      Official
    </Text>
  </Row>
);
