import type { ComponentProps, ReactElement } from 'react';
import { AppleButton } from '../../components/AppleButton';
import { Banner } from '../../components/Banner';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useAccountRequest } from '../../hooks/account';

type AppleSignInButtonProps = Pick<ComponentProps<typeof AppleButton>, 'title'>;

/** Signs in with Apple, which creates the account on first use. Absent where Apple is unavailable. */
export function AppleSignInButton({ title }: AppleSignInButtonProps): ReactElement | null {
  const { appleSignIn } = usePlatform();
  const { session } = useServices();
  const request = useAccountRequest(
    async () => {
      const credential = await appleSignIn.requestCredential();
      if (credential) {
        await session.logInWithApple(credential);
      }
    },
    { failureMessage: "Couldn't sign in with Apple. Try again." },
  );
  if (!appleSignIn.isAvailable) {
    return null;
  }
  return (
    <>
      <AppleButton title={title} isDisabled={request.isPending} onPress={() => request.submit()} />
      {request.errorMessage !== null && (
        <Banner icon="alert-circle-outline" tone="error" message={request.errorMessage} />
      )}
    </>
  );
}
