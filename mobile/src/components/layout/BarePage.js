import { ScrollView } from 'react-native';
import { GUTTER, stylesHook } from '../../theme';

const useStyles = stylesHook((colours) => ({
  page: { backgroundColor: colours.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
}));

/** The frame for when there are no screens to show. */
export function BarePage({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
