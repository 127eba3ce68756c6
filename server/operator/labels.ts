import QRCode from 'qrcode';

export const LABELS_PER_PAGE = 12;
const LONG_CODE_LENGTH = 14;

// Pages are laid out here and not left to the browser, so that no label is cut in two.
const STYLE = `
@page { size: A4 portrait; margin: 0; }
body { margin: 0; background: white; color: black; font-family: system-ui, sans-serif; }
section { display: grid; grid-template: repeat(4, 68mm) / repeat(3, 63mm); width: 189mm;
  margin: 0 auto; padding-top: 12mm; break-inside: avoid; }
section + section { break-before: page; }
figure { margin: 0; padding: 1mm 2mm; border: 0.1mm dashed silver; text-align: center;
  overflow: hidden; break-inside: avoid; }
svg { display: block; width: 50mm; height: 50mm; margin: 0 auto; }
b { display: block; font: bold 18pt/1.1 ui-monospace, monospace; overflow-wrap: anywhere; }
b.long { font-size: 12pt; word-break: break-all; }
small { display: block; margin-top: 1mm; font-size: 8pt; white-space: nowrap; overflow: hidden;
  text-overflow: ellipsis; }
@media screen { section { content-visibility: auto; } }`;

const asText = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** One HTML file that needs nothing else, in pieces, so that a whole fleet's is never in memory. */
export async function* labelSheet(dairyName: string, codes: string[]): AsyncGenerator<string> {
  const owner = asText(dairyName);
  yield `<!doctype html>\n<html lang="en-AU">\n<head><meta charset="utf-8">
<title>Keg labels: ${owner}</title>\n<style>${STYLE}\n</style></head>\n<body>\n`;
  for (let first = 0; first < codes.length; first += LABELS_PER_PAGE) {
    const page = codes.slice(first, first + LABELS_PER_PAGE);
    const labels = await Promise.all(page.map((code) => label(code, owner)));
    yield `<section>\n${labels.join('')}</section>\n`;
  }
  yield '</body>\n</html>\n';
}

async function label(code: string, owner: string): Promise<string> {
  // The highest level of error correction, since kegs get scuffed and washed.
  const symbol = await QRCode.toString(code, { type: 'svg', errorCorrectionLevel: 'H' });
  const size = code.length > LONG_CODE_LENGTH ? ' class="long"' : '';
  const caption = `<b${size}>${asText(code)}</b><small>${owner}</small>`;
  return `<figure>${symbol}<figcaption>${caption}</figcaption></figure>\n`;
}
