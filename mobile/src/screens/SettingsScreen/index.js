import { downloadMyData, me } from '../../api/account';
import { Screen } from '../../components/layout';
import { RulesLink } from '../../components/rules/HouseRules';
import { ActionButton, Segments } from '../../components/ui';
import { saveFile } from '../../device/documents';
import { useRead } from '../../hooks/useRead';
import { usePreferences } from '../../stores/preferences';
import { DeletionSection } from './components/DeletionSection';
import { EmailSection } from './components/EmailSection';
import { PasswordSection } from './components/PasswordSection';
import { ProfileSection } from './components/ProfileSection';

export function SettingsScreen() {
  // So that the profile is filled with what another device may have saved.
  useRead(me);
  const { appearance } = usePreferences();
  return (
    <Screen title="Settings">
      <Segments
        label="Theme"
        values={['dark', 'light', 'system']}
        chosen={appearance}
        onPress={(chosen) => usePreferences.setState({ appearance: chosen })}
      />
      <ProfileSection />
      <EmailSection />
      <PasswordSection />
      <ActionButton
        kind="secondary"
        icon="download-outline"
        label="Download my data"
        write={async () =>
          saveFile('my-peer-peer-data.json', await downloadMyData())
        }
      />
      <RulesLink compact={false} kind="secondary" icon="document-outline" />
      <DeletionSection />
    </Screen>
  );
}
