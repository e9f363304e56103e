import type { App } from '../../http/App.ts';
import deletion from './deletion.ts';
import { layOut } from './layOut.ts';
import privacy from './privacy.ts';
import terms from './terms.ts';

const PAGES = [
  { path: '/terms', title: 'Terms of use', content: terms },
  { path: '/privacy', title: 'Privacy', content: privacy },
  { path: '/delete-account', title: 'Delete your account', content: deletion },
];

export function pageRoutes(app: App): void {
  for (const { path, title, content } of PAGES) {
    const html = layOut(title, content);
    app.get(
      path,
      { config: { public: true }, schema: { summary: `The page “${title}”` } },
      (_request, reply) =>
        reply
          .type('text/html; charset=utf-8')
          .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
          .send(html),
    );
  }
}
