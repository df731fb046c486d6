#import "parts.typ": *
#import "checklist.typ": checklist

#let entry(cell) = {
  if cell in (none, "") { dash }
  else if type(cell) == str { name(cell) }
  else if type(cell) == content { cell }
  else {
    let (first, second) = cell
    first
    if second != none { linebreak() + quiet(second) }
  }
}

#let listing(list) = if list.rows != () {
  section(list.title)
  set table.cell(breakable: false)
  let cells = list.rows.map(row => row.map(entry)).flatten()
  let body = ruled(list.heads, columns: four-columns, ..cells)
  if list.rows.len() > 5 { body } else { kept-whole(body) }
}

// Call buttons on a line, as the app shows a visit's steps.
#let timeline(moments) = block(breakable: false, above: 4mm, {
  let light = place(center + horizon, circle(radius: 4pt, fill: petrol))
  let share = 100% / moments.len()
  place(top + center, dy: 7pt, line(length: 100% - share, stroke: 1pt + petrol))
  grid(
    columns: (share,) * moments.len(),
    align: center,
    row-gutter: 5.5pt,
    ..moments.map(_ => circle(radius: 7pt, fill: white, stroke: 1pt + petrol, light)),
    ..moments.map(moment => bold(size: 12pt, moment.time)),
    ..moments.map(moment => moment.label + linebreak() + quiet(moment.detail)),
  )
})

// Evidence is never cropped.
#let frame(photo, height) = block(width: 100%, height: height, fill: ground, radius: corner, clip: true, {
  if photo.id == none { align(center + horizon, pad(3mm, quiet(photo.absence))) }
  else { image(photo.id + ".jpg", width: 100%, height: 100%, fit: "contain", alt: photo.phaseWord) }
})

#let tag(tone, body) = box(
  fill: tones.at(tone).fill,
  radius: 1.5pt,
  inset: (x: 4pt),
  outset: (y: 2.5pt),
  quiet(weight: 600, fill: tones.at(tone).ink, body),
)

#let captioned(photo, height) = {
  frame(photo, height)
  block(above: 2.6mm, grid(
    columns: (auto, 1fr, auto),
    column-gutter: 5pt,
    tag(if photo.phase == "after" { "petrol" } else { "plain" }, photo.phaseWord),
    quiet(fill: ink, name(photo.elevator)),
    quiet(photo.time),
  ))
}

#let photo-row(pair) = {
  let height = if pair.any(photo => photo != none and photo.id != none) { 65.25mm } else { 14mm }
  block(breakable: false, below: 4mm, grid(
    columns: (1fr, 1fr),
    column-gutter: 4mm,
    ..pair.map(photo => if photo != none { captioned(photo, height) }),
  ))
}

// Each before stands beside its after. Those without a partner follow two to a row.
#let paired(photos) = {
  let (before, after) = ("before", "after").map(phase => photos.filter(photo => photo.phase == phase))
  let pairs = before.zip(after)
  let rest = before.slice(pairs.len()) + after.slice(pairs.len())
  if calc.odd(rest.len()) { rest.insert(rest.len() - if after.len() > before.len() { 1 } else { 0 }, none) }
  pairs.flatten() + rest
}

#let signer(by) = {
  block(below: 6pt, quiet(by.label))
  block(below: 6pt, bold(size: 10.5pt, name(by.name)))
  by.time
}

#let ink-of(signature) = image(width: 100%, format: "svg", alt: signature.label, bytes(
  "<svg xmlns='http://www.w3.org/2000/svg' viewBox='" + signature.viewBox + "'><path d='" + signature.path
    + "' fill='none' stroke='" + ink.to-hex()
    + "' stroke-width='5' stroke-linecap='round' stroke-linejoin='round'/></svg>",
))

#let sign-off = {
  let approval = if data.seal == none {
    block(below: 6pt, quiet(data.draft.label))
    state("caution", data.draft.note)
  } else {
    grid(columns: (1fr, auto), align: horizon, signer(data.approval), icon("good", size: 20pt))
    block(above: 7pt, quiet(size: 7pt, data.seal.note))
  }
  let plates = (approval,)
  if data.signature != none {
    plates.insert(0, grid(columns: (1fr, 38mm), column-gutter: 2mm, signer(data.signature), ink-of(data.signature)))
  }
  block(above: 7mm, breakable: false, stroke: hairline, radius: corner, grid(
    columns: (1fr,) * plates.len(),
    inset: 4mm,
    stroke: (x, _) => if x > 0 { (left: hairline) },
    ..plates,
  ))
}

#show: record.with(
  imprint: if data.seal == none {
    bold(fill: tones.caution.ink, data.draft.mark) + linebreak() + data.draft.note
  } else {
    data.seal.label + linebreak() + text(font: "Noto Sans Mono", size: 7pt, fill: ink, data.seal.fingerprint)
  },
  stamp: if data.seal == none {
    rotate(-35deg, bold(size: 120pt, fill: quiet-ink.transparentize(90%), data.draft.mark))
  },
)

#if data.emergency != none {
  section(data.emergency.title)
  timeline(data.emergency.moments)
}

#if data.work.notes != () {
  section(data.work.title)
  for note in data.work.notes {
    block(inset: (x: 4pt), below: 4mm, {
      if data.work.notes.len() > 1 { block(sticky: true, quiet(name(note.technicianName))) }
      typed(note.text)
    })
  }
}

#if data.findings.items != () {
  section(data.findings.title)
  for item in data.findings.items {
    finding(item, elevator: item.elevator, photos: if item.photos != () {
      grid(columns: (1fr,) * 3, gutter: 2mm, ..item.photos.map(photo => frame(photo, 35.5mm)))
    })
  }
}

#if data.stillOpen.items != () {
  section(data.stillOpen.title)
  for item in data.stillOpen.items { finding(item, elevator: item.elevator) }
}

#listing(data.parts)
#listing(data.attendance)
#listing(data.elevators)

#if data.photos.byElevator != () {
  section(data.photos.title)
  for pair in data.photos.byElevator.map(paired).flatten().chunks(2) { photo-row(pair) }
}

#listing(data.videos)
#checklist
#sign-off
