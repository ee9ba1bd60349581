import escapeHtml from 'escape-html';
import { renderPage } from '../http/page.ts';
import { PASSWORD_MIN_LENGTH } from './credentials.ts';

export interface SignInView {
  canCreate: boolean;
  /** What was submitted, shown again so that nothing has to be retyped. */
  typed?: Record<string, unknown>;
  /** Messages by field name; `form` is for the whole form. */
  problems?: Record<string, string>;
}

export function renderSignInPage({ canCreate, typed = {}, problems = {} }: SignInView): string {
  const isCreating = canCreate && typed.intent === 'create';

  const problem = (name: string): string =>
    problems[name] ? `<p class="problem" id="${name}-problem" role="alert">${escapeHtml(problems[name])}</p>` : '';

  const field = (name: string, label: string, attributes: string): string => {
    const value = name !== 'password' && typeof typed[name] === 'string' ? typed[name] : '';
    const invalid = problems[name] ? `aria-invalid="true" aria-describedby="${name}-problem" autofocus` : '';
    return `<label class="field">${label}<input name="${name}" value="${escapeHtml(value)}" ${attributes} ${invalid}></label>${problem(name)}`;
  };

  const choice = (intent: string, label: string, isChosen: boolean): string =>
    `<label><input type="radio" name="intent" value="${intent}" ${isChosen ? 'checked' : ''}>${label}</label>`;

  const intent = canCreate
    ? `<div class="segments" role="radiogroup" aria-label="Account">
        ${choice('signin', 'I have an account', !isCreating)}${choice('create', 'I’m new here', isCreating)}
      </div>
      <div class="create">${field('displayName', 'Your name', 'autocomplete="given-name"')}</div>`
    : '<input type="hidden" name="intent" value="signin">';

  return renderPage(
    'Sign in',
    `<h1>Couples Household</h1>
    <p>One place for everything you two share.</p>
    <form method="post">
      ${intent}
      ${field('email', 'Email', 'type="email" autocomplete="username" autocapitalize="none" required')}
      ${field('password', 'Password', `type="password" autocomplete="${isCreating ? 'new' : 'current'}-password" required`)}
      ${canCreate ? `<p class="hint create">At least ${PASSWORD_MIN_LENGTH} characters.</p>` : ''}
      <p class="hint signin">Forgot it? Whoever runs this server can reset it.</p>
      ${problem('form')}
      <button><span class="signin">Sign in</span>${canCreate ? '<span class="create">Create account</span>' : ''}</button>
    </form>`,
  );
}

export function renderBadLinkPage(reason: string, publicUrl: string): string {
  return renderPage(
    'Sign-in failed',
    `<h1>Sign-in failed, try again</h1>
    <p>${escapeHtml(reason)}</p>
    <p>Start from the app, or from <a href="${escapeHtml(publicUrl)}">${escapeHtml(publicUrl)}</a>.</p>`,
  );
}
