import { deburr } from 'es-toolkit/string';

// Joiners stay: Persian names and emoji need them.
const INVISIBLE = /[^\P{Cc}\s]|[\u200b\u2060\ufeff\u202a-\u202e]/gu;

export const cleanParagraphs = (text) =>
  text
    .toWellFormed()
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .normalize()
    .trim();

export const cleanLine = (text) => cleanParagraphs(text).replace(/\s+/g, ' ');

/** A copied address often brings unseen characters, and an East Asian keyboard types full-width ones. */
export const cleanEmail = (text) =>
  cleanLine(
    text
      .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu, '')
      .normalize('NFKC')
      .replaceAll('。', '.'),
  ).toLowerCase();

/** Drops case and accents, in JavaScript so that both databases agree. */
export const fold = (text) =>
  deburr(text.normalize('NFKC').toLowerCase()).replace(/[‘’]/g, "'");

/** What a row is found by. Every word in it follows a space. */
export const searchTextOf = (...parts) =>
  ` ${fold(cleanLine(parts.filter(Boolean).join(' ')))}`;

export const escapeLike = (text) => text.replace(/[\\%_]/g, '\\$&');

const singular = (word) => word.replace(/^([a-z]{5,})s$/, '$1');

/**
 * What a row must contain to match `query`, one fragment a word. One or two letters
 * match only at the start of a word, which the trigram index can serve.
 */
export const likeFragments = (query) =>
  (query ? (fold(query).match(/[^\s,;"“”]+/g) ?? [query]) : []).map((word) =>
    escapeLike(/^[a-z0-9]{1,2}$/.test(word) ? ` ${word}` : singular(word)),
  );
