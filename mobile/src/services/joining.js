import { signIn, signUp } from '../api/entry';

/**
 * Gives a sign-up function that survives a lost reply: the account may then
 * exist and the code be spent, so a refused retry is tried as a sign-in.
 */
export function persistentSignUp() {
  let replyWasLost = false;
  return async (form) => {
    try {
      return await signUp(form);
    } catch (error) {
      replyWasLost ||= error.isOutage;
      if (error.isOutage || !replyWasLost) throw error;
      return signIn({ email: form.email, password: form.password }).catch(
        (failure) => {
          throw failure.isOutage ? failure : error;
        },
      );
    }
  };
}
