const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

function renderSection(rows) {
  const cells = rows.map(
    ([label, value]) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<table>${cells.join('')}</table>`;
}

/** Returns a printable page. `sections` are lists of `[label, value]` rows of plain text. */
export function renderReceiptHtml({ title, status, sections }) {
  return `<!DOCTYPE html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 48px; font: 14px/1.5 -apple-system, Roboto, sans-serif; color: #14232e; }
  header { font-weight: 700; color: #0077b6; }
  h1 { margin: 8px 0 0; font-size: 26px; }
  p { margin: 4px 0 24px; font-size: 16px; }
  table { width: 100%; padding: 8px 0; border-top: 1px solid #c9d3da; }
  th { width: 40%; font-weight: 400; color: #52636f; }
  th, td { padding: 4px 0; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  td { font-weight: 600; white-space: pre-wrap; }
</style>
</head>
<body>
<header>Landfall</header>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(status)}</p>
${sections.map(renderSection).join('\n')}
</body>
</html>`;
}
