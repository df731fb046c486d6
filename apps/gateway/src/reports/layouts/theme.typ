// The data, colours and type that every layout starts from.

#let data = json(bytes(sys.inputs.data))

#let ink = rgb("111B1F")
#let quiet-ink = rgb("4A5A61")
#let edge = rgb("C5CED2")
#let ground = rgb("F1F4F5")
#let tones = (
  plain: (ink: quiet-ink, fill: ground),
  petrol: (ink: rgb("075566"), fill: rgb("D8ECF0")),
  indicator: (ink: rgb("BFF1FA"), fill: rgb("0C2A32")),
  good: (ink: rgb("17633A"), fill: rgb("DDF1E4")),
  caution: (ink: rgb("7A4B00"), fill: rgb("FCEFD2")),
  danger: (ink: rgb("B0201A"), fill: rgb("FCE4E2")),
)
#let petrol = tones.petrol.ink
#let hairline = 0.4pt + edge
#let corner = 2.5pt

#let bold = text.with(weight: 600)
#let quiet = text.with(size: 7.5pt, fill: quiet-ink, weight: 400)

// The last two are built into Typst, and have the arrows and signs that Noto Sans lacks.
#let fonts = (
  "Noto Sans", "Noto Sans Arabic", "Noto Sans Bengali", "Noto Sans Malayalam", "Noto Emoji",
  "DejaVu Sans Mono", "New Computer Modern Math",
)

#let theme(subject, body) = {
  // With no date in it, a sealed report is the same bytes whenever it is printed.
  set document(title: data.title + " · " + subject, author: data.company, date: none)
  set text(
    font: fonts,
    fallback: false,
    size: if data.language == "ml" { 8.5pt } else { 9pt },
    fill: ink,
    lang: data.language,
    dir: if data.direction == "rtl" { rtl } else { ltr },
    // Fixed edges keep a line's height the same whichever scripts it mixes.
    top-edge: 0.8em,
    bottom-edge: -0.15em,
  )
  let leading = if data.language == "en" { 0.45em } else { 0.6em }
  set par(leading: leading, spacing: leading)
  body
}

#let numeral(number) = str(number).clusters().map(digit => data.digits.at(int(digit))).join()

// Lets a long code or address wrap instead of running off the page.
#let breakable(string) = string.replace(
  regex("[!-~]{22,}|\\S{48,}"),
  word => word.text.clusters().join("\u{200B}"),
)

// A name or code within a line. It keeps its own direction and cannot reorder its neighbours.
#let name(string) = "\u{2068}" + breakable(string.replace(regex("\\s+"), " ")) + "\u{2069}"

// Text as a person typed it. Each line runs in the direction of its first letter.
#let typed(string) = for line in string.trim().split(regex("\\s*[\\r\\n]\\s*")) {
  let is-rtl = line.contains(regex("^\\P{L}*[\\p{L}&&[\\p{Arabic}\\p{Hebrew}]]"))
  set text(dir: if is-rtl { rtl } else { ltr })
  block(width: 100%, spacing: 0.7em, align(start, par(leading: 0.6em, breakable(line))))
}

// Splits a list into the fewest runs of at most `most`, as even as can be.
#let balanced(items, most) = if items == () { () } else {
  items.chunks(calc.ceil(items.len() / calc.ceil(items.len() / most)))
}

// For the few places that cannot grow: a running head and a sticker.
#let shortened(string, most) = {
  let letters = string.clusters()
  if letters.len() > most { letters.slice(0, most - 1).join() + "…" } else { string }
}

// Whether a note may run over a page's end. A short one is kept whole.
#let is-long(note) = note.len() > 1000 or note.matches(regex("[\\n-\\r\u{85}\u{2028}\u{2029}]")).len() > 15
