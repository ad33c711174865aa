import { createHash } from 'node:crypto';
import { palettes } from '../../theme/colors';

const hashOf = (source: string) =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const ICON = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 9 9'><text y='7.5' font-size='7.5'>🎁</text></svg>`;

/** An empty hero. Its unseen text has the browser ready its fonts while the scripts download. */
const PLACEHOLDER = `<div class="hero placeholder"><p>á <b>á</b> 🎁</p><h1>á</h1></div>`;

/** The whole viewer as one document, which may load its fonts and nothing else. */
export function pageOf(scripts: string[], style: string): string {
  const policy = [
    `default-src 'none'`,
    `script-src ${scripts.map(hashOf).join(' ')}`,
    `style-src ${hashOf(style)}`,
    `font-src 'self'`,
    `img-src data:`,
    `base-uri 'none'`,
    `form-action 'none'`,
    `require-trusted-types-for 'script'`,
  ].join('; ');

  // A chat's preview is made without the fragment, so it can only speak of lists in general.
  return `<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="referrer" content="no-referrer">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width,initial-scale=1,interactive-widget=resizes-content">
<meta name="robots" content="noindex">
<meta name="format-detection" content="telephone=no">
<meta name="theme-color" media="(prefers-color-scheme:dark)" content="${palettes.dark.brand}">
<meta name="theme-color" content="${palettes.light.brand}">
<meta property="og:title" content="Lista de Presentes 🎁">
<meta property="og:description" content="Toque para abrir. Não precisa instalar nada.">
<title>Lista de Presentes</title>
<link rel="icon" href="data:image/svg+xml,${encodeURI(ICON)}">
<style>${style}</style>
</head>
<body><noscript>Ative o JavaScript para ver a lista. Turn on JavaScript to see the list.</noscript>${PLACEHOLDER}${scripts.map((script) => `<script>${script}</script>`).join('')}</body>
</html>
`;
}
