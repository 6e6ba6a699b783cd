import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function MuseSetupScreen() {
  return (
    <Screen>
      <ScreenHeader title="Muse" />
    </Screen>
  );
}
