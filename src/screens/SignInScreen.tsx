import type { ReactElement } from 'react';

import { CodeStep } from '../components/account/CodeStep';
import { CredentialsStep } from '../components/account/CredentialsStep';
import { useSignIn } from '../hooks/account/useSignIn';

export function SignInScreen(): ReactElement {
  const state = useSignIn();
  if (state.codeRecipient === null) {
    return <CredentialsStep state={state} />;
  }
  return (
    <CodeStep
      email={state.codeRecipient}
      completeSignIn={state.completeSignIn}
      onChangeAddress={state.changeAddress}
    />
  );
}
