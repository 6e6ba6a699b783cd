import { useEffect } from 'react';

import { useAccount } from '../../contexts/AccountContext.js';
import { AccountScreenFrame } from './AccountScreenFrame.js';
import { LocalBestsOffer } from './LocalBestsOffer.js';

/** Repeats the offer for a user who declined it at sign-in. A 401 closes it. */
export function LocalBestsScreen({ navigation }) {
  const { account } = useAccount();

  useEffect(() => {
    if (!account) navigation.goBack();
  }, [account, navigation]);

  return (
    <AccountScreenFrame title="Account">
      {account && <LocalBestsOffer onDone={navigation.goBack} />}
    </AccountScreenFrame>
  );
}
