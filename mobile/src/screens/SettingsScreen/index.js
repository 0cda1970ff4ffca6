import { me } from '../../api/account';
import { Screen } from '../../components/layout';
import { Segments } from '../../components/ui';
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
      <DeletionSection />
    </Screen>
  );
}
