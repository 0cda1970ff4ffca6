// What the headings of a list say about their columns.
import { fold } from '../ground/contract/text.js';

const LONGEST_HEADING = 300;

/** Without these, "What's your full name?" and "Attendee name" are both "name". */
const PADDING =
  /\b(what|whats|s|is|your|please|enter|required|optional|full|display|primary|contact|guest|applicant|attendee|customer|subscriber|member|votre|complet|completo)\b/g;
const SOMEONE_ELSE =
  /\b(refer\w*|recommend\w*|nominat\w*|inviter|invited|sponsor|buyer|purchaser|billing|organi[sz]er|host|owner|friend|partner|parent|assistant|manager|emergency|plus one|their|who)\b/;
const MAIL =
  /(?<!\bno |\bno e )\b(e?mail(s|add?ress?e?)?|courriel|correo|e ?post)\b/;
const PLAIN_MAIL =
  /^(adresse |indirizzo )?((e ?)?mails?|courriel|correo|e ?post)( ?add?ress?e?| electronico| 1 value)?$/;

const USES = Object.entries({
  firstName:
    /^(first|given|fore|f) ?(names?)?$|^(name first|prenom|vorname|voornaam)$/,
  lastName:
    /^(last|family|l) ?(name)?$|^(name last|surname|nom de famille|nachname|achternaam|cognome|apellidos?|sobrenome)$/,
  name: /^(first (and )?last )?names?$|^name ((and )?surname|first (and )?last)$|^(nom|nome|nombre|naam)$/,
  status:
    /^(?!.*\b(sms|phone)\b).*\b(status|marketing|consent|(un)?subscri(bed|ption)|bounced)\b/,
  about: /^(?!.*\bheard?\b).*\b(about|bio|tell us|why)\b/,
  handle:
    /^(?!.*\b(follow\w*|count|posts|security)\b).*(handle|instagram|tiktok|user ?name|\b(ig|insta|socials?)\b)/,
});

const wordsOf = (heading) =>
  fold(
    heading.slice(0, LONGEST_HEADING).replace(/(?<=[a-z])(?=Name|Email)/g, ' '),
  )
    .replace(/[\W_]+/g, ' ')
    .replace(/\bfullname\b/, 'name')
    .replace(PADDING, '')
    .replace(/ +/g, ' ')
    .trim();

export const mentionsMail = (heading) => MAIL.test(wordsOf(heading));

export const isPlainlyHerEmail = (heading) => PLAIN_MAIL.test(wordsOf(heading));

export const isOfSomeoneElse = (heading) => SOMEONE_ELSE.test(wordsOf(heading));

/** The use, other than her email, that a heading names. */
export function purposeOf(heading) {
  const words = wordsOf(heading);
  const [use] = USES.find(([, pattern]) => pattern.test(words)) ?? [];
  return use === 'about' || !isOfSomeoneElse(heading) ? use : undefined;
}
