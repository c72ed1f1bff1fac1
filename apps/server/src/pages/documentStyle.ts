// Two weights only, because each is a font file of 1.5 MB.
export const documentStyle = `
body{display:flex;flex-direction:column;min-height:100vh;min-height:100svh;font-size:.9375rem;line-height:1.65;letter-spacing:-.01em}
header{background:var(--header);color:var(--header-label);font-size:1.1875rem;font-weight:700}
header p,main,nav{width:100%;max-width:42rem;margin:0 auto;padding:12px 20px}
main{flex:1;padding-block:28px 48px}
footer{border-top:1px solid var(--outline)}
nav{display:flex;flex-wrap:wrap;column-gap:16px;font-size:.8125rem}
nav a{display:flex;align-items:center;min-height:44px;color:var(--muted);text-decoration:none}
nav [aria-current=page]{color:var(--ink);font-weight:700}
h1{margin:0;font-size:1.625rem;line-height:1.3;letter-spacing:-.025em}
h2{margin:36px 0 0;font-size:1.125rem;line-height:1.4;letter-spacing:-.02em}
p,ul,dl{margin:10px 0 0}
ul{padding-left:1.2em}
li+li{margin-top:6px}
li::marker{color:var(--faint)}
a{color:var(--action);text-underline-offset:3px}
:focus-visible{outline:2px solid var(--action);outline-offset:2px}
.quiet{color:var(--muted);font-size:.875rem}
dl{padding:2px 16px;border-radius:var(--radius-card);background:var(--quiet)}
dl div{padding:12px 0}
dl div+div{border-top:1px solid var(--outline)}
dt{font-weight:700}
dd{margin:0;color:var(--muted)}
@media(min-width:40rem){dl div{display:grid;grid-template-columns:10rem 1fr;gap:16px}}
form{margin-top:24px}
label{display:block;font-weight:700}
.field,button{width:100%;min-height:52px;padding:8px 16px;border-radius:var(--radius-control);font:inherit;font-size:1rem}
.field{margin-top:8px;border:1px solid var(--faint);background:var(--surface);color:inherit;outline-offset:-1px}
.field[aria-invalid=true]{border-color:var(--danger);outline-color:var(--danger)}
.problem{margin-top:8px;color:var(--danger);font-size:.875rem}
.consent{display:flex;gap:12px;margin-top:16px;padding:14px 16px;border-radius:var(--radius-control);background:var(--danger-tint);font-weight:400}
.consent input{flex:none;width:22px;height:22px;margin:1px 0 0;accent-color:var(--danger)}
button{margin-top:16px;border:0;background:var(--action);color:var(--action-label);font-weight:700;cursor:pointer}
button.danger{background:var(--danger)}
button:active{opacity:.8}
.back{display:block;margin-top:8px;padding:10px;text-align:center}`;
