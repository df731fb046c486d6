// One elevator's checklist runs in two columns. Several elevators stand side by side, up to nine to a table.

#import "parts.typ": *

#let list = data.checklist

#let unit-number(index) = tag("indicator", numeral(index + 1))

#let note-mark(index) = text(fill: petrol, "[" + numeral(index + 1) + "]")

#let fits(string, width) = (
  string.len() < 200
    and measure(name(string)).width < 2.2 * width
    and string.split().all(word => measure(word).width < width - 3pt)
)

// The words that are too long for their cells. They stand under the table, each once.
#let overflow(rows, width) = (
  rows.map(row => row.cells).flatten().filter(cell => cell != none and cell.isTyped)
    .map(cell => cell.text).dedup().filter(string => not fits(string, width))
)

#let worded(string, notes) = {
  let index = notes.position(note => note == string)
  if index == none { name(string) } else { note-mark(index) }
}

#let answer(cell, notes) = {
  if cell == none { dash }
  else if not cell.healthy { unhealthy-cell(cell.text) }
  else if cell.isTyped { worded(cell.text, notes) }
  else { cell.text }
}

#let sheet(rows, heads, width, notes) = {
  let cells = ()
  let heading = ""
  for row in rows {
    if row.section != heading {
      heading = row.section
      cells.push(table.header(level: 2, table.cell(
        colspan: heads.len() + 1,
        fill: ground,
        if heading != "" { bold(name(heading)) },
      )))
    }
    cells.push({
      name(row.label)
      if row.range != none { "  " + box(quiet(size: 7pt, row.range)) }
    })
    cells += row.cells.map(cell => answer(cell, notes))
  }
  set table.cell(breakable: false)
  ruled(
    (list.check, ..heads),
    columns: (1fr,) + (width,) * heads.len(),
    align: (x, _) => horizon + if x == 0 { start } else { center },
    inset: (x, _) => (x: if x == 0 { 4pt } else { 1pt }, y: 4pt),
    ..cells,
  )
}

#let footnotes(notes) = if notes != () {
  block(above: 3mm, inset: (x: 4pt), grid(
    columns: (auto, 1fr),
    gutter: 5pt,
    ..notes.enumerate().map(((index, note)) => (note-mark(index), typed(note))).flatten(),
  ))
}

#let for-one() = {
  let width = 22mm
  let notes = overflow(list.rows, width)
  let halves = balanced(list.rows, calc.max(6, calc.ceil(list.rows.len() / 2)))
  grid(
    columns: (1fr,) * halves.len(),
    column-gutter: 6mm,
    ..halves.map(rows => sheet(rows, (list.result,), width, notes)),
  )
  footnotes(notes)
}

#let for-several() = for group in balanced(list.elevators.enumerate(), 9) {
  let width = calc.min(30mm, 122mm / group.len())
  let rows = list.rows.map(row => (..row, cells: row.cells.slice(group.first().first(), count: group.len())))
  let notes = (group.map(array.last).filter(label => not fits(label, width)) + overflow(rows, width)).dedup()
  let heads = group.map(((index, label)) => {
    block(below: 6pt, unit-number(index))
    text(fill: ink, worded(label, notes))
  })
  block(below: 6mm, sheet(rows, heads, width, notes) + footnotes(notes))
}

#let checklist = if list.rows != () {
  let cells = list.rows.map(row => row.cells).flatten()
  section(list.title, aside: beside(
    ..if cells.any(cell => cell != none and not cell.healthy) { (icon("caution", size: 6pt), list.unhealthy, h(4pt)) },
    ..if none in cells { (dash, list.unanswered, h(4pt)) },
    list.version,
  ))
  set text(size: if list.elevators.len() > 5 { 7.5pt } else { 8.2pt })
  context if list.elevators.len() == 1 { for-one() } else { for-several() }
}
