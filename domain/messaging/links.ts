export interface TextPart {
  text: string;
  /** Always `http:`, `https:` or `tel:`. */
  url?: string;
}

const WEB = /\b(?:https?:\/\/|www\.)[^\s<>"«»]+/;
const NATIONAL_PHONE = /\b0\d(?:[ .\u00a0-]?\d){8,9}\b/;
const INTERNATIONAL_PHONE = /\+\d{1,3}(?: ?\(0\))?(?:[ .\u00a0-]?\d){7,11}\b/;
const FRENCH_PHONE = /(?:\b0|\+33 ?(?:\(0\) ?)?)[1-9](?:[ .\u00a0-]?\d\d){4}\b/;
const DATE = /^\d\d[.-]\d\d[.-]\d{4}\b/;
const LINK = new RegExp(
  [WEB, FRENCH_PHONE, INTERNATIONAL_PHONE, NATIONAL_PHONE].map((kind) => kind.source).join('|'),
  'gi',
);

function linkFor(found: string): TextPart {
  if (DATE.test(found)) return { text: found };
  if (!WEB.test(found.toLowerCase())) return { text: found, url: `tel:${found.replace(/\(0\)|[^\d+]/g, '')}` };
  // The sentence's own punctuation is not part of the address.
  const text = found.replace(found.includes('(') ? /[.,;:!?…']+$/ : /[.,;:!?…')\]]+$/, '');
  return {
    text,
    url: /^http/i.test(text) ? text.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : `https://${text}`,
  };
}

/** Cuts a message at its web links and phone numbers. The parts, joined, are the message again. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const match of text.matchAll(LINK)) {
    const link = linkFor(match[0]);
    parts.push({ text: text.slice(end, match.index) }, link);
    end = match.index + link.text.length;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text !== '');
}
