import { escape as escapeHtml } from 'es-toolkit';

/** Renders the HTML of e-mails and of the link page. Styles are inline because mail clients drop style sheets. */
export function renderMessagePage({ subject, body, actionLabel, url, footer, shouldRedirect = false }) {
  const href = escapeHtml(url ?? '');
  const button = `<a href="${href}" style="display:block;padding:16px;background:#FFC431;color:#101A33;border-radius:999px;font-size:16px;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(actionLabel ?? '')}</a>`;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${shouldRedirect ? `<meta http-equiv="refresh" content="0; url=${href}">` : ''}
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F5F7FB;color:#101A33;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #DFE4EE;border-radius:20px;overflow:hidden">
<div style="padding:24px;background:#0E2260;color:#FFFFFF;font-size:22px;font-weight:800">Ramplight</div>
<div style="padding:24px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(subject)}</h1>
<p style="margin:0 0 24px;font-size:15px;line-height:22px;white-space:pre-line">${escapeHtml(body)}</p>
${url ? button : ''}
<p style="margin:24px 0 0;color:#55617A;font-size:13px;line-height:18px">${escapeHtml(footer)}</p>
</div>
</div>
</body>
</html>`;
}
