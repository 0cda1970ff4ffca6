import { renderSVG } from 'uqr';
import { palettes } from '../../theme';
import { displayCode } from '../../utils/inviteCodes';
import { inGroupsOf } from '../../utils/lists';
import { longDate } from '../../utils/wording';

const CARDS_ON_A_SHEET = 9;

const { text, quiet, accent, brass } = palettes.light;

// WebKit cuts through a grid's cells, so each sheet is a block that starts a page.
// At 218 mm it has room to spare on A4 and Letter, as WebKit prints a little large.
const STYLE = `
  @page { size: portrait; margin: 10mm }
  body { margin: 0; font: 8pt/1.3 Helvetica, Arial, sans-serif; color: ${quiet}; text-align: center }
  article + article { page-break-before: always }
  article > div { display: grid; grid-template-columns: repeat(3, 57mm); grid-auto-rows: 70mm; gap: 4mm; justify-content: center }
  section { display: flex; flex-direction: column; align-items: center; padding: 8mm 3mm 3mm; border: 0.3mm solid ${brass}; border-radius: 26mm 26mm 3mm 3mm; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 7pt; letter-spacing: 2pt; color: ${accent} }
  h2 { margin: 1mm 0 0; font-size: 15pt; font-weight: 300; color: ${text} }
  b { font-size: 13pt; letter-spacing: 1pt; color: ${text} }
  p { margin: 0 }
  time { white-space: nowrap }
  svg { flex: 1 1 0; min-height: 0; width: 100% }`;

// A card holds only the server's own values. The label is for admins, and is left off.
const card = ({ code, link, expiresAt }) => `
  <section>
    <h1>PEER PEER</h1><h2>You're invited</h2>
    ${renderSVG(link, { ecc: 'M', border: 3 })}
    <b>${displayCode(code)}</b>
    <p>${link.replace(/^https?:\/\/|\/app\/.*/g, '')}<br>Works once, until <time>${longDate(expiresAt)}</time></p>
  </section>`;

const sheet = (invites) =>
  `<article><div>${invites.map(card).join('')}</div></article>`;

/** Sheets to print and cut up, with a card for each invite. */
export const cardsPage = (invites) =>
  `<!doctype html><meta charset="utf-8"><title>Peer Peer invitations</title><style>${STYLE}</style>${inGroupsOf(CARDS_ON_A_SHEET, invites).map(sheet).join('')}`;
