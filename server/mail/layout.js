import escape from 'escape-html';

// Mail programs drop style sheets, so every style is written on its element.
const BODY =
  'margin:0;padding:32px 16px;box-sizing:border-box;min-height:100vh;background:#E6E6FA;' +
  'background-image:linear-gradient(135deg,#FFB6C1,#E6E6FA,#98FB98);color:#2E3A59;' +
  'font:16px/1.5 Nunito,system-ui,sans-serif';
const CARD = 'max-width:380px;margin:0 auto;padding:28px;border-radius:20px;background:#FFF';

export const BUTTON =
  'display:block;box-sizing:border-box;width:100%;margin:20px 0;padding:14px;border:0;' +
  'border-radius:12px;background:#1F6CC7;color:#FFF;font:inherit;font-weight:700;' +
  'text-align:center;text-decoration:none;cursor:pointer';

export const paragraph = (text) => `<p>${escape(text)}</p>`;

/** The frame of every mail and of the pages behind their links. `mark` and `content` are HTML. */
export const layout = ({ title, mark, content }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(title)} · Cradlenote</title>
</head>
<body style="${BODY}">
<div role="main" style="${CARD}">
<div style="text-align:center;font-size:20px;font-weight:700">${mark}<br>Cradlenote</div>
<h1 style="font-size:24px;line-height:1.25">${escape(title)}</h1>
${content}
</div>
</body>
</html>`;
