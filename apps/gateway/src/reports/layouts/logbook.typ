#import "parts.typ": *

#let findings(list) = if list.items != () {
  section(list.title, aside: numeral(list.items.len()))
  for item in list.items { finding(item) }
}

// Where a value stands between the least and the greatest of several.
#let scale-of(values) = {
  let (least, most) = (calc.min(..values), calc.max(..values))
  value => if most == least { 50% } else { (value - least) / (most - least) * 100% }
}

#let limit-stroke = (paint: tones.caution.ink, thickness: 0.5pt, dash: "dashed")

#let trend(series) = block(width: 100%, breakable: false, inset: (x: 4pt), {
  let taken = series.cells.zip(data.readings.dates).filter(((cell, _)) => cell != none)
  let cells = taken.map(array.first)
  let across = scale-of(cells.map(cell => cell.atMs))
  let up = scale-of(cells.map(cell => cell.value) + series.limits)
  // Time runs the way that the page reads.
  let point(cell) = (
    if data.direction == "rtl" { 100% - across(cell.atMs) } else { across(cell.atMs) },
    100% - up(cell.value),
  )
  let latest = cells.first()

  block(below: 5pt, quiet(name(series.label)))
  block(below: 5pt, grid(
    columns: (1fr, auto),
    align: bottom,
    bold(size: 11pt, if latest.healthy { latest.text } else { state("caution", latest.text) }),
    quiet(series.range),
  ))
  block(width: 100%, height: 16mm, fill: ground, radius: corner, inset: 2.2mm, below: 4pt, {
    for limit in series.limits {
      place(top + left, dy: 100% - up(limit), line(length: 100%, stroke: limit-stroke))
    }
    place(top + left, curve(
      stroke: (paint: petrol, thickness: 0.9pt, join: "round"),
      curve.move(point(latest)),
      ..cells.map(cell => curve.line(point(cell))),
    ))
    let (x, y) = point(latest)
    place(top + left, dx: x - 2pt, dy: y - 2pt, circle(radius: 2pt, fill: petrol))
  })
  quiet(size: 6.5pt, grid(columns: (1fr, auto), taken.last().last(), taken.first().last()))
})

#let readings-table(group) = ruled(
  (data.readings.dateHead, ..group.map(series => {
    text(fill: ink, name(series.label))
    if series.range != none { linebreak() + series.range }
  })),
  columns: (29mm,) + (1fr,) * group.len(),
  align: (x, _) => if x == 0 { start } else { center },
  inset: (x: 4pt, y: 3.2pt),
  ..data.readings.dates.enumerate().map(((index, date)) => {
    let cells = group.map(series => series.cells.at(index))
    if cells.all(cell => cell == none) { return () }
    (date, ..cells.map(result-cell))
  }).flatten(),
)

#let part-line(part) = {
  name(part.name)
  if part.number != "" { " (" + name(part.number) + ")" }
  " × " + part.quantity
}

#let visit-row(visit) = (
  {
    bold(visit.date) + linebreak()
    quiet(if visit.isEmergency { bold(fill: tones.danger.ink, visit.type) } else { visit.type })
  },
  name(visit.technician) + linebreak() + quiet(name(visit.taskId)),
  {
    if visit.outOfService { state("danger", data.visits.outOfService) }
    if visit.note != "" { typed(visit.note) } else if visit.parts == () and not visit.outOfService { dash }
    if visit.parts != () { quiet(data.visits.partsUsed + ": " + visit.parts.map(part-line).join(divider)) }
  },
).map(cell => table.cell(breakable: is-long(visit.note) or visit.parts.len() > 10, cell))

#show: record.with(imprint: data.printed)

#findings(data.open)

#if data.readings.series != () {
  section(data.readings.trends, aside: data.readings.legend)
  grid(columns: (1fr,) * 3, column-gutter: 2mm, row-gutter: 5mm, align: bottom, ..data.readings.series.map(trend))
}

#section(data.visits.title, aside: numeral(data.visits.rows.len()))
#if data.visits.rows == () { pad(x: 4pt, data.visits.empty) } else {
  ruled(data.visits.heads, columns: (32mm, 38mm, 1fr), ..data.visits.rows.map(visit-row).flatten())
}

#findings(data.fixed)

#if data.readings.series != () {
  section(data.readings.title)
  set text(size: 8pt)
  for group in balanced(data.readings.series, 6) { block(below: 6mm, readings-table(group)) }
}
