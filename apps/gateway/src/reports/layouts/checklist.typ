// One elevator's checklist runs in two columns. Several elevators stand side by side, up to nine to a table.

#import "parts.typ": *

#let list = data.checklist
#let is-dense = list.elevators.len() > 5
// Malayalam's labels wrap, and a routine round should still fit one page.
#let padding = if data.language == "ml" { 3.2pt } else { 3.8pt }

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

#let answer(cell, notes) = if cell != none and cell.isTyped { worded(cell.text, notes) } else { result-cell(cell) }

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
      if row.range != none { "  " + box(quiet(size: 0.88em, row.range)) }
    })
    cells += row.cells.map(cell => answer(cell, notes))
  }
  set table.cell(breakable: false)
  ruled(
    (list.check, ..heads),
    columns: (1fr,) + (width,) * heads.len(),
    align: (x, _) => horizon + if x == 0 { start } else { center },
    inset: (x, _) => (x: if x == 0 { 4pt } else { 1pt }, y: padding),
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

// Where to cut a list in two: at the change of section nearest its middle, if one is near.
#let middle-of(rows) = {
  let middle = calc.ceil(rows.len() / 2)
  let cuts = (0, -1, 1, -2, 2).map(step => middle + step)
  cuts.filter(cut => rows.at(cut).section != rows.at(cut - 1).section).at(0, default: middle)
}

#let for-one() = {
  let width = 20mm
  let is-remark(row) = overflow((row,), width) != ()
  for rows in balanced(list.rows.filter(row => not is-remark(row)), 50) {
    let halves = if rows.len() < 8 { (rows,) } else { (rows.slice(0, middle-of(rows)), rows.slice(middle-of(rows))) }
    kept-whole(grid(
      columns: (1fr,) * halves.len(),
      column-gutter: 6mm,
      ..halves.map(half => sheet(half, (list.result,), width, ())),
    ))
  }
  for row in list.rows.filter(is-remark) {
    block(above: 3mm, inset: (x: 4pt), {
      block(sticky: true, quiet(name(row.label)))
      typed(row.cells.first().text)
    })
  }
}

#let for-several() = for group in balanced(range(list.elevators.len()), 9) {
  let of-group(all) = all.slice(group.first(), count: group.len())
  let width = calc.min(30mm, 117mm / group.len())
  let labels = of-group(list.elevators)
  let rows = list.rows.map(row => (..row, cells: of-group(row.cells)))
  let notes = (labels.filter(label => not fits(label, width)) + overflow(rows, width)).dedup()
  let heads = labels.map(label => bold(fill: petrol, worded(label, notes)))
  block(below: 6mm, kept-whole(sheet(rows, heads, width, notes) + footnotes(notes)))
}

#let checklist = if list.rows != () {
  let cells = list.rows.map(row => row.cells).flatten()
  section(list.title, aside: beside(
    ..if cells.any(cell => cell != none and not cell.healthy) { (icon("caution", size: 6pt), list.unhealthy, h(4pt)) },
    ..if none in cells { (dash, list.unanswered, h(4pt)) },
    list.version,
  ))
  set text(size: optical * if is-dense { 7.5pt } else { 8.2pt })
  set par(leading: 0.45em)
  context if list.elevators.len() == 1 { for-one() } else { for-several() }
}
