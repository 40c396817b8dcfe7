const STOP_WORDS = new Set(
  `a about after again am an and any anyone are arent as at be been before being but by can cant
  could did didnt do does doesnt doing dont for from get gets getting give go going got had happen
  happens has have hello help hi how i id if im in into is isnt it its ive just keep keeps know let
  me mean means my need no not of on onto or our out please possible put see should so some still
  tell than thanks that the their them then there theres they this to too up us use using want was
  way we were what whats when where which who why will with wont would you your`.split(/\s+/),
);

/** Maps an operator's word to the one that the guides use. */
const SYNONYMS = new Map([
  ['client', 'customer'],
  ['picture', 'photo'],
  ['pic', 'photo'],
  ['computer', 'pc'],
  ['laptop', 'pc'],
  ['login', 'sign'],
  ['log', 'sign'],
  ['setup', 'set'],
  ['wifi', 'internet'],
  ['media', 'paper'],
  ['gig', 'event'],
]);

/** Splits at anything but letters and digits. "Wi-Fi", "CX-02" and "isn’t" stay one token. */
export function splitTokens(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/(wi)-(?=fi)|([a-z])-(?=\d)/gi, '$1$2')
    .split(/[^a-z0-9]+/i)
    .filter(Boolean);
}

/** Returns the lower-case stem of `token`, or null for a stop word. */
export function toSearchTerm(token: string): string | null {
  const word = token.toLowerCase();
  if (STOP_WORDS.has(word)) return null;
  const singular = word.replace(/^(.{2,}[^s])s$/, '$1');
  return (SYNONYMS.get(singular) ?? singular)
    .replace(/^(.{3,})(ing|ed|e)$/, '$1')
    .replace(/^(.{2,})([gmnpt])\2$/, '$1$2');
}
