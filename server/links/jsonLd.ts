// JSON-LD as shops really publish it: slightly broken, or as data in a script that would put it on the page.
import { MAX_FOUND, type Thing } from './things.ts';

const WRAPPING = /(\/\*|\/\/)? ?(<!\[CDATA\[|\]\]>|<!--|-->)( ?\*\/)?|; ?$/g;
const TRAILING_COMMA = /,(?= {0,4}[\]}])/g;
/** Next.js cuts its data into several scripts, at any letter. */
const SEAM = /"\]\);?self\.__next_f\.push\(\[1, ?"/g;
/** Each time that JSON is put in a string, its quotes get twice their backslashes and one more. */
const ITEM_START = /\{(?: |\\{1,4}[nt]){0,4}(\\{7}|\\{3}|\\?)"@(?:context|type|id)\1"/g;
const TOKEN = /\\+"?|["{}]/g;

/** An item whose `@graph` is the JSON, which may be one item or a list. `quoted` counts the strings around it. */
function parse(text: string, quoted = 0): Thing {
  try {
    return quoted > 0 ? parse(JSON.parse(`"${text}"`), quoted - 1) : { '@graph': JSON.parse(text) };
  } catch {
    return {};
  }
}

/** The text's line breaks are gone by now, which mends the strings that shops' templates leave them in. */
export const parseJsonLd = (text: string): Thing =>
  parse(text.replace(WRAPPING, '').replace(TRAILING_COMMA, ''));

/** Where the object that opens at `start` closes, or else the end of the text. */
function endOfObject(text: string, start: number, backslashes: number): number {
  const tokens = new RegExp(TOKEN);
  tokens.lastIndex = start;
  let [depth, inString] = [0, false];
  for (let token; (token = tokens.exec(text)?.[0]);) {
    // Any other count makes it a quote inside a string.
    if (token.endsWith('"') && (token.length - 1) % (2 * backslashes + 2) === backslashes)
      inString = !inString;
    if (!inString && token === '{') depth++;
    if (!inString && token === '}' && --depth === 0) return tokens.lastIndex;
  }
  return text.length;
}

/** The items that a page's scripts hold as JSON, or as JSON in a string. Nothing is run, and no text is read twice. */
export function thingsInScripts(scripts: string): Thing[] {
  const text = scripts.replace(SEAM, '');
  const starts = new RegExp(ITEM_START);
  const things: Thing[] = [];
  for (let start; things.length < MAX_FOUND && (start = starts.exec(text));) {
    const backslashes = start[1]!.length;
    starts.lastIndex = endOfObject(text, start.index, backslashes);
    things.push(parse(text.slice(start.index, starts.lastIndex), Math.log2(backslashes + 1)));
  }
  return things;
}
