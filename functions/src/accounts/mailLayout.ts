import escapeHtml from 'escape-html';

/** Returns an HTML mail. `heading` is text, and `contentHtml` is already escaped. */
export function renderMailHtml(heading: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f3f4f6;color:#111827;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" style="max-width:440px;background:#ffffff;border-radius:16px">
    <tr><td style="padding:32px">
      <h1 style="margin:0 0 8px;font-size:22px">${escapeHtml(heading)}</h1>
      ${contentHtml}
    </td></tr>
  </table>
</body>
</html>`;
}
