import { useServices } from '../providers/ServicesProvider';
import { type Action, useAction } from './useAction';

export function useRequestSignInCode(): Action<string> {
  const { auth } = useServices();
  return useAction((email: string) => auth.requestSignInCode(email));
}

export function useSignInWithCode(email: string): Action<string> {
  const { auth } = useServices();
  return useAction((code: string) => auth.signInWithCode(email, code));
}

export function useSignOut(): Action<void> {
  const { auth, pushRegistration } = useServices();
  return useAction(async () => {
    await pushRegistration.unregister();
    await auth.signOut();
  });
}
