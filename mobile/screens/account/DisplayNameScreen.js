import { useState } from 'react';

import { useAccount } from '../../contexts/AccountContext.js';
import { AccountScreenFrame } from './AccountScreenFrame.js';
import { NameForm } from './NameForm.js';

export function DisplayNameScreen({ navigation }) {
  const { account } = useAccount();
  const [initialName] = useState(account?.displayName);
  return (
    <AccountScreenFrame title="Account">
      <NameForm title="Change your name" initialName={initialName} onDone={navigation.goBack} />
    </AccountScreenFrame>
  );
}
