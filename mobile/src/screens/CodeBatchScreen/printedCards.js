import { renderSVG } from 'uqr';
import { palettes } from '../../theme';
import { displayCode } from '../../utils/inviteCodes';
import { longDate } from '../../utils/wording';

const { text, quiet, accent, brass } = palettes.light;

const STYLE = `
  @page { margin: 10mm }
  body { display: grid; grid-template-columns: 1fr 1fr 1fr; gap: 4mm; margin: 0; font: 8pt/1.3 Helvetica, Arial, sans-serif; color: ${quiet}; text-align: center }
  section { padding: 7mm 3mm 3mm; border: 0.3mm solid ${brass}; border-radius: 26mm 26mm 3mm 3mm; break-inside: avoid; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 7pt; letter-spacing: 2pt; color: ${accent} }
  h2 { margin: 1mm 0 0; font-size: 15pt; font-weight: 300; color: ${text} }
  b { display: block; font-size: 13pt; letter-spacing: 1pt; color: ${text} }
  svg { width: 38mm }`;

// A card holds only the server's own values. The label is private, and is left off.
const card = ({ code, link, expiresAt }) => `
  <section>
    <h1>PEER PEER</h1><h2>You're invited</h2>
    ${renderSVG(link, { ecc: 'M', border: 3 })}
    <b>${displayCode(code)}</b>
    ${link.replace(/^https?:\/\/|\/app\/.*/g, '')}<br>Works once, until ${longDate(expiresAt)}
  </section>`;

/** A page to print and cut up, with a card for each invite. */
export const partyCardsPage = (invites) =>
  `<!doctype html><meta charset="utf-8"><title>Peer Peer invitations</title><style>${STYLE}</style>${invites.map(card).join('')}`;
