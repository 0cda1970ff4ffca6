import { DaysOff } from '../../components/calendar/DaysOff';
import { Screen } from '../../components/layout';
import { Text } from '../../components/ui';

export const DaysOffScreen = () => (
  <Screen title="Days off">
    <Text tone="quiet">
      Going away? Nobody can book any of your pieces for the days you mark here.
      To keep just one piece, use the calendar on its page.
    </Text>
    <DaysOff />
  </Screen>
);
