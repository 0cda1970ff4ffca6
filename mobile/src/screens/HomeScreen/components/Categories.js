import { useGridMeasures } from '../../../components/listings/GridScreen';
import { Icon, Panel, Text } from '../../../components/ui';
import { Category } from '../../../generated/enums';
import { labelOf } from '../../../utils/labels';
import { useStyles } from '../HomeScreen.styles';
import { Section } from './Section';
import { Tiles } from './Tiles';

const ICONS = {
  couture: 'sparkles-outline',
  vintage: 'hourglass-outline',
  readyToWear: 'shirt-outline',
  separates: 'layers-outline',
  jewelry: 'diamond-outline',
  handbag: 'bag-outline',
  shoes: 'footsteps-outline',
  accessory: 'glasses-outline',
};

export function Categories({ onChoose }) {
  const styles = useStyles();
  const { columns } = useGridMeasures();
  return (
    <Section title="Categories">
      <Tiles columns={columns < 4 ? 2 : 4}>
        {Category.map((category) => (
          <Panel
            key={category}
            once
            style={styles.category}
            onPress={() => onChoose(category)}
          >
            <Icon name={ICONS[category]} size={22} tone="accent" />
            <Text variant="label">{labelOf(category)}</Text>
          </Panel>
        ))}
      </Tiles>
    </Section>
  );
}
