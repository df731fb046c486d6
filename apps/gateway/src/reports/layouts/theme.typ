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

// At one size Arabic looks small beside Latin, and Malayalam runs wide.
#let optical = (ar: 1.08, en: 1, bn: 1.04, ml: 0.95).at(data.language)

#let bold = text.with(weight: 600)
#let quiet = text.with(size: 7.5pt * optical, fill: quiet-ink, weight: 400)

// The last two have the arrows and signs that Noto Sans lacks.
#let fonts = (
  "Noto Sans", "Noto Sans Arabic", "Noto Sans Bengali", "Noto Sans Malayalam", "Noto Emoji",
  "Noto Sans Mono", "Noto Sans Symbols 2",
)

#let theme(subject, body) = {
  // With no date in it, a sealed report is the same bytes whenever it is printed.
  set document(title: data.title + " · " + subject, author: data.company, date: none)
  set text(
    font: fonts,
    // Whatever fonts a host happens to have, every gateway prints the same page.
    fallback: false,
    size: 9pt * optical,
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

#let line-break = regex("[\\n-\\r\u{85}\u{2028}\u{2029}]")

#let has-rtl(string) = string.contains(regex("[\\u{590}-\\u{8FF}\\p{Arabic}\\p{Bidi_Control}]"))

#let long-word = regex("[!-~]{22,}|\\S{48,}")

// No font draws a tab or another control character, and a long code or address must wrap before the margin.
#let printable(string) = {
  let plain = string.replace(regex("[\\s\\p{Cc}]+"), " ")
  if not plain.contains(long-word) { return plain }
  // A gap is not copied with the text as a zero-width space is, but beside Arabic it would reverse digits.
  let joint = if has-rtl(plain) { "\u{200B}" } else { h(0.01pt) }
  plain.split(" ").map(word => if word.contains(long-word) { word.clusters().join(joint) } else { word }).join(" ")
}

// A name or code within a line. It keeps its own direction and does not reorder its neighbours.
#let name(string) = if data.direction == "ltr" and not has-rtl(string) { printable(string) } else {
  "\u{2068}" + printable(string) + "\u{2069}"
}

// Text as a person typed it. Each line runs in the direction of its first letter.
#let typed(string) = for line in string.split(line-break).filter(line => line.trim() != "") {
  let is-rtl = line.contains(regex("^\\P{L}*[\\p{L}&&\\p{Arabic}]"))
  block(spacing: 0.7em, {
    set text(dir: if is-rtl { rtl } else { ltr })
    par(leading: 0.6em, printable(line))
  })
}

// Not a middle dot, which is how Arabic writes zero.
#let divider = text(fill: quiet-ink.lighten(45%), weight: 400, "\u{A0}| ")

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
#let is-long(note) = note.len() > 1000 or note.matches(line-break).len() > 15
