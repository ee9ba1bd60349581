import { PALETTES, type Palette } from '@couples/domain';
import escapeHtml from 'escape-html';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');
}

const STYLE = `
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.45 'Avenir Next', ui-rounded, system-ui, sans-serif; }
main { max-width: 26rem; margin: 0 auto; padding: 2.5rem 1rem; overflow-wrap: anywhere; }
h1 { font-size: 1.625rem; margin: 0 0 .25rem; }
h2 { font-size: 1.125rem; margin: 1.5rem 0 .25rem; }
p { margin: 0 0 1rem; color: var(--muted); }
label { display: block; font-weight: 600; }
.field { margin-top: 1rem; }
.field input, button { width: 100%; min-height: 52px; border-radius: 16px; font: inherit; padding: 0 1rem; }
.field input { margin-top: .25rem; border: 1px solid var(--outline); background: var(--surface); color: inherit; font-weight: 400; }
.hint { font-size: .8125rem; margin: .25rem 0 0; }
.problem { color: var(--danger); font-weight: 600; margin: 1rem 0 0; }
button { margin-top: 1.5rem; border: 0; background: var(--fill); color: var(--onFill); font-weight: 700; cursor: pointer; }
button:active { opacity: .7; }
:focus-visible, .segments label:has(:focus-visible) { outline: 2px solid var(--action); outline-offset: 2px; }
.segments { display: flex; padding: 4px; border: 1px solid var(--line); border-radius: 999px; background: var(--surface); }
.segments label { position: relative; flex: 1; padding: .65rem .5rem; border-radius: 999px; text-align: center; }
.segments input { position: absolute; inset: 0; width: 100%; height: 100%; margin: 0; opacity: 0; cursor: pointer; }
.segments label:has(:checked) { background: var(--fill); color: var(--onFill); }
form:has([value=signin]:checked) .create, form:has([value=create]:checked) .signin { display: none; }
`;

/** A page of the server's own, in the app's look. `body` is HTML that the caller has escaped. */
export function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/app/favicon.ico">
<title>${escapeHtml(title)} · Couples Household</title>
<style>${STYLE}</style>
</head>
<body><main>${body}</main></body>
</html>`;
}
