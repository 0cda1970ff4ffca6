import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  stack: { flex: 1 },
  covered: { display: 'none' },
});

/** In a browser the native stack does the same, but brings a header and Animated that no screen uses. */
function TopScreenNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(
    StackRouter,
    props,
  );
  const backgroundColor = useTheme().colors.background;
  return render(
    <View style={[styles.stack, { backgroundColor }]}>
      {state.routes.map(({ key }, place) => (
        <View
          key={key}
          style={[
            StyleSheet.absoluteFill,
            place !== state.index && styles.covered,
          ]}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(TopScreenNavigator)();
