import type { PasswordSignIn, RedeemRequest, Session } from '@ferngate/domain/schemas/account';
import { useState } from 'react';
import { askToConfirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage, hasStatus } from '@/lib/errors';
import { signOut, startSession } from '@/services/session';
import { setLinkSession } from '@/store/link-session-store';
import { useSessionStore } from '@/store/session-store';
import { useSavePassword } from './use-account';
import { useDependencies } from './use-dependencies';

/** A password that the server refused at the first sign-in, and its reason. */
export interface PasswordRejection {
  password: string;
  message: string;
}

type SignInStep =
  | { name: 'email' | 'password' | 'forgotPassword' | 'code'; email: string }
  | { name: 'join'; proof: RedeemRequest }
  | { name: 'newPassword'; rejection?: PasswordRejection };

interface NewMember {
  displayName: string;
  /** Empty when the member declines the offer of a password. */
  password: string;
}

/** Each async method rejects with the server's error, for the current step's form to show. */
export interface SignInFlow {
  step: SignInStep;
  /** Undefined where Back leaves Sign-in. */
  previousStep: SignInStep | undefined;
  showStep: (step: SignInStep) => void;
  restart: () => void;
  requestLink: (email: string) => Promise<void>;
  redeemProof: (proof: RedeemRequest) => Promise<void>;
  createAccount: (proof: RedeemRequest, member: NewMember) => Promise<void>;
  signInWithPassword: (credentials: PasswordSignIn) => Promise<void>;
  saveNewPassword: (password: string) => Promise<void>;
}

interface SignInFlowOptions {
  onStepChange: () => void;
  onFinish: () => void;
}

/** Resolves with false if another member is signed in and chooses to stay so. */
async function adoptSession(session: Session, method: 'link' | 'password'): Promise<boolean> {
  const { user } = useSessionStore.getState();
  if (user && user.id !== session.user.id) {
    const isConfirmed = await askToConfirm({
      title: 'Switch account?',
      message: `You are signed in as ${user.email}. This link is for ${session.user.email}.`,
      confirmLabel: 'Switch account',
      cancelLabel: 'Stay signed in',
    });
    if (!isConfirmed || !(await signOut())) return false;
  }
  await startSession(session);
  setLinkSession(method === 'link');
  showToast({ message: `Signed in as ${session.user.displayName}` });
  return true;
}

function getInitialStep(): SignInStep {
  const { user, expiredUser } = useSessionStore.getState();
  return { name: 'email', email: (user ?? expiredUser)?.email ?? '' };
}

function getPreviousStep(step: SignInStep, isPasswordReset: boolean): SignInStep | undefined {
  switch (step.name) {
    case 'password':
      return { name: 'email', email: step.email };
    case 'forgotPassword':
      return { name: 'password', email: step.email };
    case 'code':
      return { name: isPasswordReset ? 'forgotPassword' : 'email', email: step.email };
    case 'join':
      return getInitialStep();
    case 'email':
    case 'newPassword':
      return undefined;
  }
}

export function useSignInFlow({ onStepChange, onFinish }: SignInFlowOptions): SignInFlow {
  const { api } = useDependencies();
  const savePassword = useSavePassword();
  const [step, setStep] = useState(getInitialStep);
  const [isPasswordReset, setIsPasswordReset] = useState(false);

  function showStep(nextStep: SignInStep): void {
    setStep(nextStep);
    onStepChange();
  }

  return {
    step,
    previousStep: getPreviousStep(step, isPasswordReset),
    showStep,
    restart: () => showStep(getInitialStep()),

    async requestLink(email) {
      await api.requestSignInLink(email);
      setIsPasswordReset(step.name === 'forgotPassword');
      showStep({ name: 'code', email });
    },

    async redeemProof(proof) {
      const session = await api.redeemSignIn(proof).catch((error: unknown) => {
        if (hasStatus(error, 422) && error.body.code === 'name_required') return null;
        throw error;
      });
      if (!session) showStep({ name: 'join', proof });
      else if ((await adoptSession(session, 'link')) && isPasswordReset)
        showStep({ name: 'newPassword' });
      else onFinish();
    },

    async createAccount(proof, { displayName, password }) {
      const isAdopted = await adoptSession(
        await api.redeemSignIn({ ...proof, displayName }),
        'link'
      );
      if (!isAdopted || password === '') return onFinish();
      // The proof is now used up, so a refused password is corrected in a step of its own.
      await savePassword({ password }).then(onFinish, (error: unknown) =>
        showStep({ name: 'newPassword', rejection: { password, message: getErrorMessage(error) } })
      );
    },

    async signInWithPassword(credentials) {
      await adoptSession(await api.signInWithPassword(credentials), 'password');
      onFinish();
    },

    async saveNewPassword(password) {
      await savePassword({ password });
      showToast({ message: 'Password saved' });
      onFinish();
    },
  };
}
