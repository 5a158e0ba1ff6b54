import { CODE_LIFETIME_MINUTES } from '../../src/core/sync/protocol';
import type { CodePurpose } from '../Store';
import type { Mail } from './Mailer';

const WORDING: Record<CodePurpose, { noun: string; effect: string }> = {
  'sign-in': { noun: 'sign-in code', effect: 'sign in' },
  'delete-account': {
    noun: 'account deletion code',
    effect: 'permanently delete your account and its synced data',
  },
};

export function createCodeMail(email: string, purpose: CodePurpose, code: string): Mail {
  const { noun, effect } = WORDING[purpose];
  return {
    to: email,
    subject: `Your Ble Beacon Simulator ${noun}`,
    text: [
      `Your ${noun} is ${code}`,
      '',
      `Enter it to ${effect}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      '',
      'If you did not ask for it, you can ignore this message.',
    ].join('\n'),
  };
}
