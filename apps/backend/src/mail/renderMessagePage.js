import { escape as escapeHtml } from 'es-toolkit';

const BUTTON_STYLE =
  'display:block;box-sizing:border-box;width:100%;padding:16px;background:#FFC431;color:#101A33;border:0;border-radius:999px;font-family:inherit;font-size:16px;font-weight:700;text-align:center;text-decoration:none;cursor:pointer';
const INPUT_STYLE =
  'display:block;box-sizing:border-box;width:100%;margin:6px 0 16px;padding:14px;border:1px solid #55617A;border-radius:12px;font-family:inherit;font-size:16px';

function renderParagraph(text) {
  return `<p style="margin:0 0 24px;font-size:15px;line-height:22px;white-space:pre-line">${escapeHtml(text)}</p>`;
}

function renderSection({ title, detail }) {
  return `<h2 style="margin:0 0 6px;font-size:17px">${escapeHtml(title)}</h2>${renderParagraph(detail)}`;
}

/** An action without `url` posts to the page's own address. */
function renderAction({ actionLabel, url, emailLabel, email = '' }) {
  if (url) {
    return `<a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(actionLabel)}</a>`;
  }
  const field = emailLabel
    ? `<label style="font-size:13px;color:#55617A">${escapeHtml(emailLabel)}<input type="email" name="email" value="${escapeHtml(email)}" autocomplete="email" required style="${INPUT_STYLE}"></label>`
    : '';
  return `<form method="post">${field}<button style="${BUTTON_STYLE}">${escapeHtml(actionLabel)}</button></form>`;
}

/** Renders the HTML of e-mails and of the web pages. Styles are inline because mail clients drop style sheets. */
export function renderMessagePage({ subject, body, sections = [], footer, shouldRedirect = false, ...action }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${shouldRedirect ? `<meta http-equiv="refresh" content="0; url=${escapeHtml(action.url)}">` : ''}
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F5F7FB;color:#101A33;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #DFE4EE;border-radius:20px;overflow:hidden">
<div style="padding:24px;background:#0E2260;color:#FFFFFF;font-size:22px;font-weight:800">Ramplight</div>
<div style="padding:24px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(subject)}</h1>
${renderParagraph(body)}
${sections.map(renderSection).join('')}
${action.actionLabel ? renderAction(action) : ''}
<p style="margin:24px 0 0;color:#55617A;font-size:13px;line-height:18px">${escapeHtml(footer)}</p>
</div>
</div>
</body>
</html>`;
}
