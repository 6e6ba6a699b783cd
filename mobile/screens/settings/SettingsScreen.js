import { Screen } from '../../components/Screen.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { AccountSection } from './AccountSection.js';
import { DisplaySection } from './DisplaySection.js';
import { ProgressSection } from './ProgressSection.js';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <DisplaySection />
        <AccountSection />
        <ProgressSection />
      </ScreenBody>
    </Screen>
  );
}
