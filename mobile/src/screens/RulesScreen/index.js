import { DoorScreen } from '../../components/door/DoorScreen';
import { HouseRules, RULES_TITLE } from '../../components/rules/HouseRules';

export const RulesScreen = () => (
  <DoorScreen title={RULES_TITLE}>
    <HouseRules />
  </DoorScreen>
);
