// The pieces that the report and the logbook are both made of.

#import "theme.typ": *

#let dash = text(fill: quiet-ink, "–")

// Each state has a shape of its own, so that it survives a black-and-white printer.
#let icon(tone, size: 8pt) = box(width: size, height: size, baseline: 14%, {
  let fill = tones.at(tone).ink
  let draw(shape) = place(top + left, shape)
  let pen(first, ..rest) = draw(curve(
    stroke: (paint: white, thickness: size / 8, cap: "round", join: "round"),
    curve.move(first),
    ..rest.pos().map(curve.line),
  ))
  draw(
    if tone == "caution" { polygon(fill: fill, (50%, 0%), (104%, 96%), (-4%, 96%)) }
    else { circle(fill: fill, radius: size / 2) },
  )
  if tone == "caution" {
    pen((50%, 36%), (50%, 60%))
    pen((50%, 79%), (50%, 80%))
  } else if tone == "danger" {
    pen((26%, 50%), (74%, 50%))
  } else {
    pen((28%, 52%), (44%, 67%), (72%, 36%))
  }
})

#let beside(..items) = grid(columns: items.pos().len(), column-gutter: 4pt, align: horizon, ..items)

#let state(tone, body) = beside(icon(tone), bold(fill: tones.at(tone).ink, body))

#let result-cell(cell) = if cell == none { dash } else if cell.healthy { cell.text } else {
  let marked = beside(column-gutter: 2pt, icon("caution", size: 6pt), cell.text)
  table.cell(fill: tones.caution.fill, bold(fill: tones.caution.ink, marked))
}

#let section(title, aside: none) = block(above: 7mm, below: 3mm, inset: (x: 4pt), sticky: true, grid(
  columns: (1fr, auto),
  align: bottom,
  heading(title),
  if aside != none { quiet(aside) },
))

// Moves to the next page rather than break, unless no page would hold it.
#let kept-whole(body) = layout(room => block(
  breakable: measure(body, width: room.width).height > room.height - 10mm,
  body,
))

#let ruled(heads, ..rest) = table(
  stroke: (_, y) => (bottom: if y == 0 { 0.8pt + petrol } else { hairline }),
  inset: (x: 4pt, y: 4.5pt),
  table.header(..heads.map(head => table.cell(align: bottom, quiet(head)))),
  ..rest,
)

#let severity(item) = {
  if item.fixed != none { text(fill: quiet-ink, item.severityWord) }
  else if item.severity == "advisory" { bold(fill: petrol, item.severityWord) }
  else { state(if item.severity == "unsafe" { "danger" } else { "caution" }, item.severityWord) }
}

#let finding(item, elevator: none, photos: none) = block(
  stroke: (top: hairline),
  inset: (x: 4pt, y: 6pt),
  spacing: 0pt,
  breakable: is-long(item.note),
  grid(
    columns: (26mm, 1fr, auto),
    column-gutter: 3mm,
    row-gutter: 6pt,
    severity(item),
    {
      if elevator != none { name(elevator) + divider }
      bold(name(item.title))
      if item.value != none { ": " + item.value }
      typed(item.note)
      if item.part != none { block(text(fill: quiet-ink, item.part.label + ": ") + name(item.part.value)) }
    },
    align(end, quiet({
      if item.fixed != none { state("good", item.fixed) }
      item.found
    })),
    ..if photos != none { (none, grid.cell(colspan: 2, photos)) },
  ),
)

#let verdict(line) = grid.cell(fill: tones.at(line.tone).fill, state(line.tone, {
  line.label
  if line.values != () { ": " + line.values.map(name).join(divider) }
}))

// Facts and plain tables share these columns, so that they line up down the page.
#let four-columns = (1fr, 1fr, 1fr, 1fr)

#let masthead = {
  let reference-size = if data.reference.value.clusters().len() > 40 { 9pt } else { 14pt }
  block(width: 100%, fill: tones.indicator.fill, radius: corner, inset: (x: 6mm, y: 5.5mm), grid(
    columns: (3fr, 2fr),
    column-gutter: 6mm,
    row-gutter: 3.2mm,
    align: (start + bottom, end + bottom),
    bold(size: 10.5pt, fill: tones.indicator.ink, name(data.company)),
    text(fill: tones.indicator.ink, data.reference.label),
    bold(size: 20pt, fill: white, data.title),
    bold(size: reference-size, fill: white, name(data.reference.value)),
  ))
  block(above: 7mm, below: 4.5mm, inset: (x: 4pt), {
    block(below: 2.6mm, bold(size: 15pt, name(data.subject.name)))
    text(fill: quiet-ink, name(data.subject.detail))
  })
  grid(
    columns: four-columns,
    stroke: (y: hairline),
    inset: (x: 4pt, y: 7pt),
    ..data.facts.map(((label, value)) => {
      block(below: 5pt, quiet(label))
      if value in (none, "") { dash } else { bold(name(value)) }
    }),
  )
  v(3mm)
  for pair in data.verdicts.chunks(2) {
    block(spacing: 1.2mm, radius: corner, clip: true, grid(
      columns: (1fr,) * pair.len(),
      column-gutter: 1.2mm,
      inset: 7pt,
      align: horizon,
      ..pair.map(verdict),
    ))
  }
}

// A4 pages that open with the masthead. `imprint` stands at the foot of each, and `stamp` across it.
#let record(imprint: none, stamp: none, body) = {
  show: theme.with(data.reference.value)
  show heading: set text(size: 11.5pt, weight: 600, fill: petrol)
  set page(
    paper: "a4",
    margin: (x: 16mm, top: 18mm, bottom: 22mm),
    foreground: stamp,
    header: context if here().page() > 1 {
      quiet(grid(
        columns: (1fr, 1fr),
        align: (start + bottom, end + bottom),
        name(shortened(data.company, 100)),
        data.title + divider + name(shortened(data.reference.value, 60)),
      ))
    },
    footer: context quiet(grid(
      columns: (1fr, auto),
      align: (start, end),
      stroke: (top: hairline),
      inset: (top: 6pt),
      imprint,
      {
        let pages = counter(page).final().first()
        text(fill: ink, data.page.replace("{page}", numeral(here().page())).replace("{pages}", numeral(pages)))
        linebreak()
        data.timeZone
      },
    )),
  )
  masthead
  body
}
