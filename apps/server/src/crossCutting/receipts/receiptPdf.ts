import { buffer } from 'node:stream/consumers'
import { setImmediate as nextTurn } from 'node:timers/promises'
import PdfDocument from 'pdfkit'
import { APP_NAME } from '../wording'
import { BOLD, REGULAR } from './fonts'
import { printable } from './printable'
import type { Line, Receipt } from './receipt'

type Pdf = PDFKit.PDFDocument

const [INK, MUTED, RULE, SIGNAL] = ['#141511', '#565850', '#CFD1C9', '#FFCC00']
// Sizes are in points, on an A4 page.
const MARGIN = 48
const WIDTH = 499
const MASTHEAD = 96
const STRIPE = 7
const LABEL_WIDTH = 128
const VALUE_WIDTH = 104
const PADDING = 4
const HEADING_HEIGHT = 18

const STYLES = {
  title: [BOLD, 28, '#FFFFFF'],
  brand: [BOLD, 11, SIGNAL],
  masthead: [REGULAR, 10, '#FFFFFF'],
  heading: [BOLD, 10, INK],
  label: [REGULAR, 9.5, MUTED],
  text: [REGULAR, 9.5, INK],
  value: [BOLD, 9.5, INK],
  note: [REGULAR, 8.5, MUTED],
  total: [BOLD, 20, INK],
} as const

interface Cell {
  style: keyof typeof STYLES
  text: string
  left?: number
  width?: number
  align?: 'right'
}

function withStyle(pdf: Pdf, { style }: Cell): Pdf {
  const [font, size, colour] = STYLES[style]
  return pdf.font(font).fontSize(size).fillColor(colour)
}

const heightOf = (pdf: Pdf, cell: Cell): number =>
  cell.text
    ? withStyle(pdf, cell).heightOfString(printable(cell.text), { width: cell.width ?? WIDTH, lineGap: 1.5 })
    : 0

function write(pdf: Pdf, cell: Cell, y: number): void {
  const { text, left = 0, width = WIDTH, align } = cell
  withStyle(pdf, cell).text(printable(text), MARGIN + left, y, { width, align, lineGap: 1.5 })
}

function makeRoom(pdf: Pdf, height: number): number {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage()
  return pdf.y
}

function ruleAt(pdf: Pdf, y: number, colour: string, thickness: number): void {
  pdf.rect(MARGIN, y - thickness, WIDTH, thickness).fill(colour)
  pdf.y = y
}

function drawMasthead(pdf: Pdf, { title, number, date }: Receipt): void {
  const { width } = pdf.page
  pdf.rect(0, 0, width, MASTHEAD + STRIPE).fill(INK)
  for (let x = -STRIPE; x < width; x += 3 * STRIPE) {
    const [top, bottom, end] = [MASTHEAD, MASTHEAD + STRIPE, x + 1.5 * STRIPE]
    pdf.polygon([x, bottom], [x + STRIPE, top], [end + STRIPE, top], [end, bottom]).fill(SIGNAL)
  }
  write(pdf, { style: 'brand', text: APP_NAME.toUpperCase() }, 30)
  write(pdf, { style: 'title', text: title.toUpperCase() }, 44)
  write(pdf, { style: 'masthead', text: `№ ${number}`, align: 'right' }, 45)
  write(pdf, { style: 'masthead', text: date, align: 'right' }, 61)
  pdf.y = MASTHEAD + STRIPE
}

/** A line's cells, each with its distance from the line's top. */
function layOut(pdf: Pdf, { label, text, note = '', value = '' }: Line): { cells: [Cell, number][]; height: number } {
  const middle = { left: LABEL_WIDTH, width: WIDTH - LABEL_WIDTH - (value ? VALUE_WIDTH : 0) }
  const body: Cell = { ...middle, style: 'text', text }
  const cells: [Cell, number][] = [
    [{ style: 'label', text: label, width: LABEL_WIDTH - PADDING }, PADDING],
    [body, PADDING],
    [{ ...middle, style: 'note', text: note }, PADDING + heightOf(pdf, body)],
    [{ style: 'value', text: value, left: WIDTH - VALUE_WIDTH, width: VALUE_WIDTH, align: 'right' }, PADDING],
  ]
  return { cells, height: Math.max(...cells.map(([cell, drop]) => drop + heightOf(pdf, cell))) + PADDING }
}

function drawHeading(pdf: Pdf, title: string, firstRowHeight: number): void {
  pdf.y += 14
  // A heading never ends a page.
  const start = makeRoom(pdf, HEADING_HEIGHT + firstRowHeight)
  write(pdf, { style: 'heading', text: title.toUpperCase() }, start)
  ruleAt(pdf, start + HEADING_HEIGHT, INK, 1.5)
}

async function drawSection(pdf: Pdf, { title, lines }: Receipt['sections'][number]): Promise<void> {
  for (const [index, line] of lines.entries()) {
    // Other requests are served between the lines, however many there are.
    await nextTurn()
    const { cells, height } = layOut(pdf, line)
    if (index === 0) drawHeading(pdf, title, height)
    const top = makeRoom(pdf, height)
    for (const [cell, drop] of cells) write(pdf, cell, top + drop)
    ruleAt(pdf, top + height, RULE, 0.5)
  }
}

function drawTotal(pdf: Pdf, { label, value }: Receipt['bill']['total']): void {
  const top = pdf.y + 10
  const inside = { style: 'total', left: 14, width: WIDTH - 28 } as const
  pdf.roundedRect(MARGIN, top, WIDTH, 46, 3).lineWidth(1.5).fillAndStroke(SIGNAL, INK)
  write(pdf, { ...inside, text: label.toUpperCase() }, top + 11)
  write(pdf, { ...inside, text: value, align: 'right' }, top + 11)
  pdf.y = top + 46
}

function drawFooters(pdf: Pdf, reference: string): void {
  const { count } = pdf.bufferedPageRange()
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index)
    // Text below the margin would otherwise start a new page.
    pdf.page.margins.bottom = 0
    const y = pdf.page.height - MARGIN + 10
    write(pdf, { style: 'note', text: reference }, y)
    write(pdf, { style: 'note', text: `${index + 1} / ${count}`, align: 'right' }, y)
  }
}

export async function drawReceipt(receipt: Receipt): Promise<Buffer> {
  const info = { Title: `${receipt.title} ${receipt.number}`, Creator: APP_NAME }
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR,
    lang: receipt.language,
    bufferPages: true,
    info,
  })
  drawMasthead(pdf, receipt)
  await drawSection(pdf, receipt.bill)
  drawTotal(pdf, receipt.bill.total)
  write(pdf, { style: 'note', text: receipt.note }, pdf.y + 8)
  for (const section of receipt.sections) await drawSection(pdf, section)
  drawFooters(pdf, receipt.reference)
  pdf.end()
  return buffer(pdf)
}
