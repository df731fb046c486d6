// Eight labels of 99.1 × 67.7 mm to an A4 sheet, a common size of adhesive stock.

#import "theme.typ": *

#show: theme.with(data.client)
#set page(paper: "a4", margin: (x: 4.65mm, top: 13.1mm, bottom: 12mm))

// One line, made smaller if it would not fit.
#let one-line(body) = layout(room => {
  let width = measure(body).width
  if width <= room.width { body } else { scale(room.width / width * 100%, reflow: true, box(width: width, body)) }
})

// As large as its length and its widest word allow.
#let headline(label) = layout(room => {
  let length = label.clusters().len()
  let size = if length <= 10 { 19pt } else if length <= 30 { 13pt } else { 9.5pt }
  let widest = calc.max(room.width, ..label.split().map(word => measure(bold(size: size, word)).width))
  bold(size: calc.max(7pt, size * (room.width / widest)), name(shortened(label, 70)))
})

#let face(unit) = grid(
  columns: (45mm, 1fr),
  rows: (9mm, 45mm, 1fr),
  align: horizon,
  grid.cell(colspan: 2, fill: tones.indicator.fill, inset: (x: 5mm), {
    one-line(bold(size: 10pt, fill: white, name(shortened(data.company, 80))))
  }),
  image(bytes(unit.svg), format: "svg", width: 45mm, alt: unit.qrCode),
  pad(x: 2mm, {
    block(below: 3mm, headline(unit.label))
    block(below: 2.2mm, name(shortened(data.client, 70)))
    quiet(name(shortened(unit.model, 50)))
  }),
  grid.cell(colspan: 2, stroke: (top: hairline), inset: (x: 5mm), quiet(size: 6.5pt * optical, grid(
    columns: (1fr, auto),
    column-gutter: 2mm,
    one-line(text(fill: ink, name(shortened(unit.qrCode, 40)))),
    data.hint,
  ))),
)

// The padding allows for a printer that feeds a little askew.
#let sticker(unit) = pad(3mm, block(height: 100%, stroke: 0.6pt + quiet-ink, radius: 4pt, clip: true, face(unit)))

#grid(columns: (99.1mm, 99.1mm), rows: 67.7mm, column-gutter: 2.5mm, ..data.labels.map(sticker))
