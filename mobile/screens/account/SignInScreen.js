import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext.js';
import { useLocalBests } from '../../contexts/localBests.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { isGeneratedName } from '../../utils/accountRules.js';
import { AccountScreenFrame } from './AccountScreenFrame.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';
import { LocalBestsOffer } from './LocalBestsOffer.js';
import { NameForm } from './NameForm.js';

function SignedOutSteps() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(sentEmail) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}

/** A name for an account that has none yet, then the offer of local bests, then `onDone`. */
function SignedInSteps({ displayName, onDone }) {
  const { localBests } = useLocalBests();
  const [hasLocalBests] = useState(localBests.length > 0);
  const [needsName, setNeedsName] = useState(isGeneratedName(displayName));
  const finishNameStep = useCallback(() => setNeedsName(false), []);
  useAnnouncement(`Signed in as ${displayName}`);

  useEffect(() => {
    if (!needsName && !hasLocalBests) onDone();
  }, [needsName, hasLocalBests, onDone]);

  if (needsName) {
    const skipTitle = `Continue as ${displayName}`;
    return <NameForm title="Choose your name" skipTitle={skipTitle} onDone={finishNameStep} />;
  }
  return hasLocalBests && <LocalBestsOffer onDone={onDone} />;
}

export function SignInScreen({ navigation }) {
  const { account } = useAccount();
  return (
    <AccountScreenFrame title="Sign in">
      {account ? (
        <SignedInSteps displayName={account.displayName} onDone={navigation.goBack} />
      ) : (
        <SignedOutSteps />
      )}
    </AccountScreenFrame>
  );
}
