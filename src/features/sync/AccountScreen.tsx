import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useServices } from '../shell/useServices';
import { AccountOverview, DELETION_EFFECT } from './AccountOverview';
import { CodeStep } from './CodeStep';
import { OwnerChoiceStep } from './OwnerChoiceStep';
import { SignInStep } from './SignInStep';

export const AccountScreen = observer(function AccountScreen(): ReactNode {
  const { account } = useServices();
  const { state, codeRequest } = account;

  switch (state.phase) {
    case 'signed-out':
      if (!codeRequest) return <SignInStep />;
      return (
        <CodeStep
          email={codeRequest.email}
          submitLabel="Sign in"
          onSubmit={(code) => account.signIn(code)}
          onResend={() => account.requestSignInCode(codeRequest)}
        />
      );
    case 'choosing':
      return <OwnerChoiceStep user={state.session} previousOwner={state.previousOwner} />;
    case 'signed-in':
      if (!codeRequest) return <AccountOverview user={state.session} loop={state.loop} />;
      return (
        <CodeStep
          email={codeRequest.email}
          submitLabel="Delete account"
          warning={DELETION_EFFECT}
          onSubmit={(code) => account.deleteAccount(code)}
          onResend={() => account.requestDeletionCode()}
        />
      );
  }
});
