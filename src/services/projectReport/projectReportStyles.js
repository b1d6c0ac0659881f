export const PROJECT_REPORT_STYLES = `
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 9px Inter, sans-serif; color: #586273; } }
.tests { break-before: page; }
.unbroken { break-inside: avoid; }
.note { margin-top: 5px; font-size: 10px; color: #586273; }
.notes { margin-top: 5px; white-space: pre-wrap; }

.headline > div > .values { width: 100%; }
.headline .values tr:last-child > * { border-bottom: 0; }
.counts { display: flex; flex-wrap: wrap; gap: 2px 16px; padding: 5px 0; border-bottom: 1px solid #E4E6EA; font-size: 12px; }
.counts > :first-child { width: 26%; }

.yield { display: flex; align-items: center; gap: 24px; margin-top: 6px; }
.yield > div { flex: 1; }

.equipment th:nth-child(1) { width: 8%; }
.equipment th:nth-child(2), .assumptions th { width: 26%; padding-right: 10px; }
.equipment table, .results { table-layout: fixed; }
td small { font-size: 10px; }

.results { margin-top: 8px; }
.results thead { break-after: avoid; }
.results th { border-bottom-color: #C9CDD4; }
.results th b { color: #111C2B; }
.results th:nth-child(1) { width: 47%; }
.results th:nth-child(2) { width: 13%; }
.tests .results th:nth-child(1) { width: 33%; }
.tests .results th:nth-child(2) { width: 31%; }
.results th:nth-child(4) { width: 17%; }
.results tr > :first-child { padding-left: 5px; }
.results tr.fail { background: #FEF1EF; }
.results tr.warning { background: #FFF6EA; }
.results tr.unchecked { background: #F1F2F4; }
.results .badge { vertical-align: top; }
.message { font-size: 10px; font-weight: 700; }
.ok .message { font-weight: 400; color: #586273; }

.signature { margin-top: 52px; padding-top: 3px; border-top: 1px solid #111C2B; }
article { margin-top: 24px; }
article h1 { margin: 0 0 8px; font-size: 16px; }
`;
