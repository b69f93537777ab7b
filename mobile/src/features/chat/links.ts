import { find } from 'linkifyjs';

interface Piece {
  text: string;
  href?: string;
}

/** A message cut at its web and email addresses. Any other scheme stays text. */
export function splitAtLinks(body: string): Piece[] {
  const pieces: Piece[] = [];
  let from = 0;
  for (const { start, end, href } of find(body, { defaultProtocol: 'https' })) {
    if (!/^(https?|mailto):/i.test(href)) continue;
    pieces.push({ text: body.slice(from, start) }, { text: body.slice(start, end), href });
    from = end;
  }
  return [...pieces, { text: body.slice(from) }].filter(({ text }) => text);
}
