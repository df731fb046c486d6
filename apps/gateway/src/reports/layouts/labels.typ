// Eight labels of 99.1 × 67.7 mm to an A4 sheet, a common size of adhesive stock.

#import "theme.typ": *

#show: theme.with(data.client)
#set page(paper: "a4", margin: (x: 4.65mm, top: 13.1mm, bottom: 12mm))

#let sticker(unit) = pad(3mm, block(width: 100%, height: 100%, stroke: 0.6pt + quiet-ink, radius: 4pt, clip: true, grid(
  columns: (45mm, 1fr),
  rows: (9mm, 45mm, 1fr),
  align: horizon,
  grid.cell(colspan: 2, fill: tones.indicator.fill, inset: (x: 5mm), bold(size: 10pt, fill: white, name(shortened(data.company, 80)))),
  image(bytes(unit.svg), format: "svg", width: 45mm, alt: unit.qrCode),
  pad(x: 1.5mm, {
    let size = if unit.label.clusters().len() <= 10 { 19pt } else if unit.label.clusters().len() <= 30 { 13pt } else { 9.5pt }
    block(below: 3mm, bold(size: size, name(shortened(unit.label, 70))))
    block(below: 2.2mm, name(shortened(data.client, 70)))
    quiet(name(shortened(unit.model, 50)))
  }),
  grid.cell(colspan: 2, stroke: (top: hairline), inset: (x: 5mm), quiet(size: 6.5pt, grid(
    columns: (1fr, auto),
    column-gutter: 2mm,
    text(fill: ink, name(shortened(unit.qrCode, 40))),
    data.hint,
  ))),
)))

#grid(columns: (99.1mm, 99.1mm), rows: 67.7mm, column-gutter: 2.5mm, ..data.labels.map(sticker))
