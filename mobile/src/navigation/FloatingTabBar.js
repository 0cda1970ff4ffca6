import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../components/ui';
import { TAB_BAR } from '../theme';
import { useStyles } from './FloatingTabBar.styles';

export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.lane, { bottom: Math.max(insets.bottom, TAB_BAR.inset) }]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, tabBarBadge: count } = descriptors[key].options;
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'accent' : 'quiet';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={count ? `${name}, ${count} new` : name}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isCurrent ? icon : `${icon}-outline`}
                size={24}
                tone={tone}
              />
              <Text
                tone={tone}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {name}
              </Text>
              <Badge count={count} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
