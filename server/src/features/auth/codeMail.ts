import { loadTemplate } from '../../http/templates.ts';
import type { Mail } from '../../mail/mailer.ts';
import type { CodePurpose } from './schemas.ts';

export const CODE_VALIDITY_MINUTES = 15;

const renderHtml = loadTemplate<object>('mail/code.html');
const renderText = loadTemplate<object>('mail/code.txt');

const WORDING = {
  sign_in: {
    subject: 'is your Houselights code',
    heading: 'Admit one',
    instruction: 'Type this code in Houselights to sign in.',
  },
  delete_account: {
    subject: 'is your code to delete your Houselights account',
    heading: 'Delete your account?',
    instruction:
      'Type this code on the deletion page to remove your account, shows and photos for good.',
  },
};

export function createCodeMail(
  publicUrl: string,
  email: string,
  code: string,
  purpose: CodePurpose,
): Mail {
  const linkUrl = `${publicUrl}/confirm?${new URLSearchParams({ email, code })}`;
  const data = {
    ...WORDING[purpose],
    code,
    linkUrl: purpose === 'sign_in' ? linkUrl : undefined,
    validityMinutes: CODE_VALIDITY_MINUTES,
  };
  return {
    to: email,
    subject: `${code} ${data.subject}`,
    text: renderText(data),
    html: renderHtml(data),
  };
}
