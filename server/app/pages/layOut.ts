const STYLE = /* css */ `
:root { color-scheme: light dark; --ground: #FAF6EF; --ink: #1A1714; --quiet: #655D53; --rule: #DDD4C5; --accent: #0B5563; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #141210; --ink: #F4EEE4; --quiet: #B0A79A; --rule: #3A352F; --accent: #7CC7D2; }
}
body { max-width: 38rem; margin: 0 auto; padding: 48px 20px; background: var(--ground); color: var(--ink);
  font: 1rem/1.55 system-ui, sans-serif; }
header { color: var(--quiet); font-size: 0.75rem; letter-spacing: 0.12em; text-transform: uppercase; }
h1, h2 { font-family: 'Bodoni 72', Didot, Georgia, serif; font-weight: 600; line-height: 1.15; }
h1 { margin: 8px 0 24px; font-size: 2.5rem; }
h2 { margin: 32px 0 12px; font-size: 1.375rem; }
h2, footer { padding-top: 24px; border-top: 1px solid var(--rule); }
ul, ol { padding-left: 20px; }
li { margin: 8px 0; }
a { color: var(--accent); }
footer { margin-top: 48px; }
nav { display: flex; flex-wrap: wrap; gap: 0 24px; }
nav a { padding: 12px 0; }
`;

/** Both arguments are our own HTML: nothing from a request may go in. */
export const layOut = (title: string, content: string): string => /* html */ `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Outfit Shopping Finder</title>
<style>${STYLE}</style>
<header>Outfit Shopping Finder</header>
<main><h1>${title}</h1>${content}</main>
<footer><nav>
  <a href="terms">Terms</a><a href="privacy">Privacy</a><a href="delete-account">Delete your account</a>
</nav></footer>
</html>`;
