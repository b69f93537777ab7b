import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { issue, problems } from './problems';
import type { Wording } from './wording';

const PLAIN_ASCII = /^[\x20-\x7e]*$/;
// Controls, halves of surrogate pairs, and the overrides that would turn neighbouring text around.
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
// Only marks that people leave out when typing: Latin, Greek and Cyrillic accents, Hebrew and Arabic vowels.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|\p{Default_Ignorable_Code_Point}/gu;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/** Length as a person sees it: a family emoji is one. */
export const visibleLength = (text: string) => (PLAIN_ASCII.test(text) ? text.length : countGraphemes(text));

export function firstCharacters(text: string, count: number): string {
  let taken = 0;
  for (const { index } of graphemeSegments(text)) if (taken++ === count) return text.slice(0, index);
  return text;
}

/** The most that any writing stacks on one letter, by Unicode's annex 15. */
const TALLEST_REAL_STACK = 30;
/** Enough for the most decorated name, and about a millisecond to normalise. */
const MAX_MARKS_IN_TALL_STACKS = 1024;
// The two half-width kana marks are letters that decompose into marks.
const STACKS = /[\p{M}\uff9e\uff9f]{2,}/gu;

/** Whether it would be slow to normalise, which takes time by the square of a stack of marks. */
export function isOverStacked(text: string): boolean {
  const tall = text
    .replace(UNSAFE, '')
    .match(STACKS)
    ?.filter((stack) => stack.length > TALLEST_REAL_STACK);
  return (tall?.join('').length ?? 0) > MAX_MARKS_IN_TALL_STACKS;
}

/** Turns the digits of Arabic, Persian, Indic and Southeast Asian scripts into 0 to 9. */
export const asciiDigits = (text: string) =>
  text.replace(/(?=\p{Nd})[\u0660-\u17e9]/gu, (digit) => {
    const code = digit.charCodeAt(0);
    // A script's zero starts a row of sixteen code points, but is the seventh in the Indic ones.
    return String((code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16);
  });

/** Use this in place of `String.normalize`. It first cuts stacks that `typedText` would refuse. */
export function normalise(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  const cut = (stack: string) => [...stack].slice(0, TALLEST_REAL_STACK).join('');
  const tooTall = text.length > MAX_MARKS_IN_TALL_STACKS && isOverStacked(text);
  return (tooTall ? text.replace(STACKS, cut) : text).normalize(form);
}

const blankIfInvisible = (text: string) => (VISIBLE.test(text) ? text : '');
const makeSafe = (text: string) => normalise(text.replace(UNSAFE, ''), 'NFC');

/** One line with single spaces. Text with nothing to see becomes empty. */
export const cleanLine = (text: string) => blankIfInvisible(makeSafe(text).replace(/\s+/g, ' ').trim());

/** Like `cleanLine`, but keeps line breaks, with at most one empty line in a row. */
export const cleanParagraphs = (text: string) =>
  blankIfInvisible(
    makeSafe(text)
      .replace(/\r\n?/g, '\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  );

/** The form in which text is compared and searched: case, accents and spacing make no difference. */
export function fold(text: string): string {
  const bare = normalise(cleanLine(text), 'NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => UNDECOMPOSED[letter] ?? letter);
  return normalise(bare, 'NFC').replace(/\s+/g, ' ').trim();
}

/** Wraps a member's text so that its direction cannot affect the sentence around it. */
export const isolate = (text: string) => `\u2068${text}\u2069`;

const MAX_BYTES_PER_UNIT = 3;

function exceedsBytes(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_UNIT <= maxBytes) return false;
  return new TextEncoder().encode(text).length > maxBytes;
}

interface TextRule {
  /** Leave out to allow an empty value. */
  min?: number;
  max: number;
  /** Bounds what is stored, since one visible character can be any number of bytes. */
  maxBytes?: number;
  multiline?: boolean;
}

const BYTES_PER_CHARACTER = 32;

/** A field that people type: cleaned, then measured in visible characters. What cannot fit is refused uncleaned. */
export function typedText({ min = 0, max, maxBytes = max * BYTES_PER_CHARACTER, multiline }: TextRule) {
  const clean = multiline ? cleanParagraphs : cleanLine;

  function faultIn(text: string): Wording | undefined {
    const length = visibleLength(text);
    if (length < min) return length === 0 ? problems.required : problems.tooShort(min);
    if (length > max) return problems.tooLong(max);
    return exceedsBytes(text, maxBytes) ? problems.tooHeavy : undefined;
  }

  function faultAtSight(typed: string): Wording | undefined {
    if (typed.length <= maxBytes && !isOverStacked(typed)) return undefined;
    return firstCharacters(typed, max) === typed ? problems.tooHeavy : problems.tooLong(max);
  }

  return z
    .string()
    .describe(`${min} to ${max} visible characters`)
    .transform((typed, context) => {
      const hopeless = faultAtSight(typed);
      const text = hopeless ? typed : clean(typed);
      const fault = hopeless ?? faultIn(text);
      if (fault) context.addIssue(issue(fault));
      return text;
    });
}

export const searchText = typedText({ max: 100 });
