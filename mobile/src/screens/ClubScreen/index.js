import { clubForAdmins } from '../../api/club';
import { Loaded, Screen } from '../../components/layout';
import { useRead } from '../../hooks/useRead';
import { LastBackup } from './components/LastBackup';
import { MoneyAndTime } from './components/MoneyAndTime';
import { RulesEditor } from './components/RulesEditor';

export const ClubScreen = () => (
  <Screen title="Club" width="list">
    <Loaded query={useRead(clubForAdmins)}>
      {(club) => (
        <>
          <LastBackup at={club.lastBackupAt} />
          <MoneyAndTime club={club} />
          <RulesEditor rules={club.rules} />
        </>
      )}
    </Loaded>
  </Screen>
);
