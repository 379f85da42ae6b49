export type Field = [label: string, value: string]

const text = (size: number, x: number, y: number, words: string): string =>
  `BT /F ${size} Tf ${x} ${y} Td (${words.replace(/[^ -~]/g, '?').replace(/[\\()]/g, '\\$&')}) Tj ET`

function page(title: string, fields: Field[]): string {
  return [
    `q 0.98 0.84 0.82 rg 0.94 0.34 -0.34 0.94 150 520 cm ${text(96, 0, 0, 'SAMPLE')} Q`,
    '0.15 0.3 0.25 RG 2 w 36 36 523 770 re S 0.5 w',
    text(26, 64, 750, title),
    text(11, 64, 728, 'A sample for the demo. It is not a real document.'),
    ...fields.flatMap(([label, value], row) => {
      const y = 670 - row * 58
      return [text(11, 64, y, label), text(19, 64, y - 23, value), `64 ${y - 34} m 531 ${y - 34} l S`]
    }),
  ].join('\n')
}

/** One A4 page in Helvetica, which every reader has. It is all ASCII, so lengths are byte counts. */
export function drawPdf(title: string, fields: Field[]): string {
  const content = page(title, fields)
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F 4 0 R>>>>/Contents 5 0 R>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
  ]
  let body = '%PDF-1.4\n'
  let offsets = '0000000000 65535 f \n'
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const size = objects.length + 1
  return `${body}xref\n0 ${size}\n${offsets}trailer\n<</Size ${size}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`
}
