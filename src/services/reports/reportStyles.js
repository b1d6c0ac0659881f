export const REPORT_STYLES = `
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0 1px; font: 11px/1.35 Inter, sans-serif; color: #111C2B; overflow-wrap: break-word; }
p { margin: 0; }
svg { display: block; flex: none; max-width: 100%; break-inside: avoid; }
.secondary { color: #586273; white-space: pre-line; }

header { display: flex; align-items: center; gap: 12px; padding-bottom: 9px; border-bottom: 2px solid #111C2B; }
header img { max-height: 40px; max-width: 140px; }
.company { flex: 1; min-width: 0; font-size: 13px; font-weight: 700; }
.brand { display: flex; align-items: center; gap: 6px; font-size: 12px; font-weight: 700; }

.title { display: flex; align-items: flex-start; gap: 24px; margin: 12px 0; }
.title > div { flex: 1; min-width: 0; }
h1 { margin: 0; font-size: 22px; line-height: 1.2; letter-spacing: -0.4px; }
.subtitle { margin-top: 2px; font-size: 13px; }
dl { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 2px 12px; max-width: 46%; margin: 3px 0 0; }
dt { color: #586273; }
dd { margin: 0; font-weight: 700; }

.headline { display: flex; align-items: center; gap: 24px; padding: 12px 16px; border: 1px solid #C9CDD4; border-radius: 8px; break-inside: avoid; }
.headline > div { flex: 1; min-width: 0; }
.figure { font-size: 36px; line-height: 1.2; font-weight: 700; letter-spacing: -1px; }
.figure small { font-size: 17px; font-weight: 400; letter-spacing: 0; color: #586273; }

.badge { display: inline-flex; align-items: center; gap: 5px; font-weight: 700; color: #586273; }
.badge i { flex: none; width: 1.3em; height: 1.3em; border-radius: 50%; background: #586273; color: #FFF; font-style: normal; line-height: 1.3em; text-align: center; }
.badge.ok { color: #12703F; } .badge.ok i { background: #12703F; }
.badge.warning { color: #8A4B00; } .badge.warning i { background: #8A4B00; border-radius: 3px; }
.badge.fail { color: #B3261E; } .badge.fail i { background: #B3261E; border-radius: 3px; }
.headline .badge { margin-top: 2px; font-size: 14px; }

.finding { margin-top: 5px; padding: 2px 0 2px 9px; border-left: 3px solid #C9CDD4; break-inside: avoid; }
.finding.warning { border-color: #8A4B00; background: #FFF6EA; }
.finding.fail { border-color: #B3261E; background: #FEF1EF; }

section { margin-top: 12px; }
h2 { margin: 0 0 2px; padding-bottom: 3px; border-bottom: 1px solid #111C2B; font-size: 10px; letter-spacing: 0.7px; text-transform: uppercase; break-after: avoid; }
h2 + svg { margin-top: 8px; }
.columns { display: flex; gap: 24px; }
.columns > * { flex: 1; min-width: 0; }

table { width: 100%; border-collapse: collapse; font: inherit; }
tr { break-inside: avoid; }
th, td { padding: 2.5px 0; border-bottom: 1px solid #E4E6EA; font-weight: 400; text-align: left; vertical-align: top; }
th { color: #586273; }
.values tr { display: flex; }
.values th { flex: none; max-width: 62%; }
.values td { flex: 1; min-width: 0; padding-left: 10px; font-weight: 700; text-align: right; }
.grid th, .grid td { padding-right: 10px; }
.formulas { font-size: 10px; }
.formulas th, .formulas td { padding-right: 12px; }

footer { margin-top: 12px; padding-top: 6px; border-top: 1px solid #C9CDD4; font-size: 9px; color: #586273; break-inside: avoid; }
`;
