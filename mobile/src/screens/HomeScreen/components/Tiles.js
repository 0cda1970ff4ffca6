import { Row, Stack } from '../../../components/layout';
import { inGroupsOf } from '../../../utils/lists';
import { useStyles } from '../HomeScreen.styles';

/** Lays a short list of `children` out in rows. */
export function Tiles({ columns, children }) {
  const styles = useStyles();
  return (
    <Stack gap={12}>
      {inGroupsOf(columns, children).map((tiles, row) => (
        <Row key={row} style={styles.level}>
          {tiles}
        </Row>
      ))}
    </Stack>
  );
}
