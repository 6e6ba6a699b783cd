import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function PlaySelectScreen() {
  return (
    <Screen>
      <ScreenHeader title="Play" />
    </Screen>
  );
}
