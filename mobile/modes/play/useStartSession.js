import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import uuid from 'react-native-uuid';

import { progressRecord } from '../../contexts/progress.js';
import { useRecordStore } from '../../contexts/RecordsContext.js';
import { createSeed } from '../../utils/random.js';
import { createPlaySession } from './session.js';
import { useSessionStore } from './SessionStoreContext.js';

/**
 * Returns `startSession({ dimension, difficulty })`, which replaces the session with a new one and
 * shows it. Every session starts here, so this is where a locked dimension is refused.
 */
export function useStartSession() {
  const navigation = useNavigation();
  const { name: routeName } = useRoute();
  const sessionStore = useSessionStore();
  const progressStore = useRecordStore(progressRecord);

  return ({ dimension, difficulty }) => {
    const { unlocked, prefersStepButtons } = progressStore.getState();
    // The second tap of a double tap reaches a screen that has already lost focus.
    if (!unlocked.includes(dimension) || !navigation.isFocused()) return;

    sessionStore.setSession(
      createPlaySession({
        sessionId: uuid.v4(),
        dimension,
        difficulty,
        seed: createSeed(),
        isAssisted: prefersStepButtons,
      }),
    );
    if (routeName === 'Play') navigation.navigate('PlaySession');
    else if (routeName !== 'PlaySession') navigation.dispatch(StackActions.replace('PlaySession'));
  };
}
