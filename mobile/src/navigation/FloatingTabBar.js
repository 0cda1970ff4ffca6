import { View } from 'react-native';
import { Arch } from '../components/door/Brand';
import { Badge, Icon, Text, Touchable } from '../components/ui';
import { TAB_BAR } from '../theme';
import { useBottomStyles, useSideStyles } from './FloatingTabBar.styles';

export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const { tabBarPosition } = descriptors[state.routes[state.index].key].options;
  const isAtSide = tabBarPosition === 'left';
  const [side, bottom] = [useSideStyles(), useBottomStyles()];
  const styles = isAtSide ? side : bottom;
  const margins = {
    marginTop: Math.max(insets.top, TAB_BAR.inset),
    marginBottom: Math.max(insets.bottom, TAB_BAR.inset),
  };
  return (
    <View role="navigation" style={[styles.lane, margins]}>
      {isAtSide && (
        <View aria-hidden style={styles.mark}>
          <Arch height={96} />
        </View>
      )}
      <View
        role="tablist"
        aria-orientation={isAtSide ? 'vertical' : 'horizontal'}
        style={styles.bar}
      >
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
              style={[styles.tab, isCurrent && styles.current]}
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
