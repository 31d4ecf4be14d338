import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { AppleCredential, AppleSignIn } from '../device';

type OptionalText = string | null | undefined;

interface AppleResponse {
  identityToken: OptionalText;
  authorizationCode: OptionalText;
  nonce: OptionalText;
  nameParts: OptionalText[];
}

/** Identifies the app in Apple's web flow, which Android uses. */
interface WebFlowOptions {
  servicesId: string | undefined;
  redirectUri: string | undefined;
}

function convertToCredential(response: AppleResponse): AppleCredential {
  const { identityToken, authorizationCode, nonce, nameParts } = response;
  if (!identityToken || !authorizationCode || !nonce) {
    throw new Error('The Apple response lacks identityToken, authorizationCode or nonce');
  }
  const fullName = nameParts.filter(Boolean).join(' ') || null;
  return { identityToken, authorizationCode, nonce, fullName };
}

async function requestWithSystemDialog(): Promise<AppleCredential | null> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple omits the name unless FULL_NAME is the first scope.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    const nameParts = [response.fullName?.givenName, response.fullName?.familyName];
    return convertToCredential({ ...response, nameParts });
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestWithWebFlow(
  clientId: string,
  redirectUri: string,
): Promise<AppleCredential | null> {
  // Each `configure` call generates a new nonce and state.
  appleAuthAndroid.configure({
    clientId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  try {
    const { id_token: identityToken, code, nonce, user } = await appleAuthAndroid.signIn();
    const nameParts = [user?.name?.firstName, user?.name?.lastName];
    return convertToCredential({ identityToken, authorizationCode: code, nonce, nameParts });
  } catch (error) {
    // The Android module reports a cancellation in `message`, not in `code`.
    if ((error as { message?: string }).message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

/** On both platforms the library generates the nonce and sends its SHA-256 to Apple. */
export function createAppleSignIn({
  servicesId = '',
  redirectUri = '',
}: WebFlowOptions): AppleSignIn {
  if (Platform.OS === 'ios') {
    return { isAvailable: appleAuth.isSupported, requestCredential: requestWithSystemDialog };
  }
  return {
    isAvailable: appleAuthAndroid.isSupported && servicesId !== '' && redirectUri !== '',
    requestCredential: () => requestWithWebFlow(servicesId, redirectUri),
  };
}
