/** Text with its left edge and font size in points. */
type TestPdfText = readonly [left: number, text: string, fontSize?: number];

const PAGE_HEIGHT = 842;
const LINE_HEIGHT = 12;
const FONT_SIZE = 9;

function buildContent(lines: readonly (readonly TestPdfText[])[]): string {
  const commands = lines.flatMap((texts, lineIndex) =>
    texts.map(
      ([left, text, fontSize = FONT_SIZE]) =>
        `BT /F1 ${fontSize} Tf ${left} ${PAGE_HEIGHT - (lineIndex + 4) * LINE_HEIGHT} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`,
    ),
  );
  const stream = commands.join('\n');
  return `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`;
}

/** Returns the lines of a table. The cells of a row are separated by "|", and start at `columnLefts`. */
export function layOutTestRows(
  columnLefts: readonly number[],
  rows: readonly string[],
  fontSize?: number,
): TestPdfText[][] {
  return rows.map((row) => row.split('|').map((text, index) => [columnLefts[index] ?? 0, text, fontSize]));
}

/** Writes a PDF of ASCII text in Helvetica. Each page is a list of evenly spaced lines. */
export function buildTestPdf(pages: readonly (readonly (readonly TestPdfText[])[])[]): Uint8Array {
  const getPageId = (pageIndex: number): number => 4 + pageIndex * 2;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${getPageId(index)} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 ${PAGE_HEIGHT}] /Resources << /Font << /F1 3 0 R >> >> /Contents ${getPageId(index) + 1} 0 R >>`,
      buildContent(lines),
    ]),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}
