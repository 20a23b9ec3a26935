import { Markup } from './markup';

/** The app's look, small enough to travel inside each page. */
export const PAGE_STYLE = new Markup(`
:root{color-scheme:light dark;--page:#f4f7fb;--field:#eef2f7;--card:#fff;--heading:#1a2744;--body:#334155;
--muted:#56657a;--accent:#2f62b0;--on-accent:#fff;--line:#d4dce8}
@media(prefers-color-scheme:dark){:root{--page:#080d18;--field:#111827;--card:#1a2332;--heading:#f0f4f8;
--body:#c8d4e3;--muted:#8b9cb3;--accent:#6b9ae8;--on-accent:#1a2744;--line:#2a3548}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--body);overflow-wrap:anywhere;
font:15px/1.55 "Plus Jakarta Sans",system-ui,sans-serif}
header,main{max-width:760px;margin:auto;padding:8px 16px}
header{display:flex;justify-content:space-between}
header a{padding:10px 0}
main{display:grid;gap:16px;padding-bottom:32px}
a{color:var(--accent);font-weight:600;text-decoration:none}
a:hover{text-decoration:underline}
h1,h2,h3{margin:0;color:var(--heading);line-height:1.3}
h1{font-size:24px;font-weight:800}
h2,h3.label{font-size:12px;letter-spacing:1px;text-transform:uppercase;color:var(--muted)}
h3{font-size:17px}
h2.subject{font-size:17px;letter-spacing:0;text-transform:none;color:var(--heading)}
p,ul{margin:0}
ul{padding-left:20px}
li+li{margin-top:4px}
.wordmark{font-size:20px;font-weight:800;color:var(--heading)}
.card{display:grid;gap:12px;padding:16px;background:var(--card);border:1px solid var(--line);border-radius:20px;
color:inherit;font-weight:400}
a.card{gap:4px}
a.card:hover{border-color:var(--accent);text-decoration:none}
.lead{border-top:3px solid var(--accent)}
.row{display:flex;gap:12px;align-items:center}
.picture{flex:none;display:grid;place-items:center;width:52px;height:52px;border-radius:14px;object-fit:cover;
background:linear-gradient(135deg,#3b73c9,#1a2744);color:#fff;font-size:22px;font-weight:700}
.chips{display:flex;flex-wrap:wrap;gap:6px;padding:0;list-style:none}
.chips li{margin:0;padding:4px 10px;border-radius:99px;background:var(--field);font-size:13px}
.muted{color:var(--muted);font-size:13px}
.strong{color:var(--heading);font-weight:700}
.button{display:block;padding:13px 20px;border-radius:14px;background:var(--accent);color:var(--on-accent);
font-weight:700;text-align:center}
.pinned{position:sticky;bottom:0;margin:0 -16px;padding:12px 16px;background:var(--page)}
`);
