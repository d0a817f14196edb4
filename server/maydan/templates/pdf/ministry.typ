// The ministry's bilingual A4 page. `data` is JSON: its strings are never parsed as markup.

#let data = json(bytes(sys.inputs.data))

#let maroon = rgb("#8A1538")
#let gold = rgb("#B8975A")
#let body-font = "IBM Plex Sans Arabic"
#let margin = (x: 24mm, top: 48mm, bottom: 24mm)
#let min-row-padding = 1.5mm
#let max-row-padding = 4.5mm

#let arabic-text = text.with(lang: "ar")
#let secondary-text = text.with(fill: rgb("#655D62"))
#let strong-text = text.with(weight: "semibold")
#let amiri-text = text.with(font: ("Amiri", body-font), weight: "bold")
#let playfair-text = text.with(font: ("Playfair Display", body-font), weight: "bold", number-type: "lining")

// Gives each line of `value` the direction of its first letter.
#let format-lines(value) = {
  for line in value.split("\n") {
    let first-letter = line.find(regex("\p{Letter}"))
    let is-arabic = first-letter != none and first-letter.contains(regex("\p{Arabic}"))
    text(lang: if is-arabic { "ar" } else { "en" }, par(line))
  }
}

#let format-bilingual(arabic, english) = {
  arabic-text(par(arabic))
  par(english)
}

// The logo: two squares, one rotated by 45 degrees, around a filled circle.
#let draw-emblem(side, color) = {
  let outline = square(size: side, stroke: color + side * 2.2 / 30)
  box(width: side, height: side, {
    place(outline)
    place(rotate(45deg, outline))
    place(center + horizon, circle(radius: side * 5.5 / 30, fill: color))
  })
}

#let draw-frame() = {
  for (inset, stroke) in ((9mm, maroon + 2mm), (12.5mm, gold + 0.35mm)) {
    place(center + horizon, rect(width: 100% - 2 * inset, height: 100% - 2 * inset, stroke: stroke))
  }
  for x in (left, right) {
    for y in (top, bottom) {
      place(x + y, pad(15.5mm, draw-emblem(4mm, gold)))
    }
  }
}

#let draw-letterhead() = strong-text(10.5pt, maroon, grid(
  columns: (1fr, auto, 1fr),
  align: (left + horizon, center, right + horizon),
  [State of Qatar \ Ministry of Culture and Sports],
  draw-emblem(14mm, maroon),
  arabic-text[دولة قطر \ وزارة الثقافة والرياضة],
))

#let draw-title(arabic, english, number) = {
  arabic-text(amiri-text(24pt, maroon, par(arabic)))
  playfair-text(17pt, maroon, par(english))
  secondary-text(strong-text(12pt, par(number)))
  v(4mm)
}

// A value that is equal in both languages is printed once.
#let draw-table(rows, padding) = grid(
  columns: (40mm, 1fr, 40mm),
  align: (left, center, right),
  inset: (x: 1mm, y: padding),
  stroke: (y: rgb("#E6DFDB") + 0.2mm),
  ..for row in rows {
    (
      secondary-text(8.5pt, row.labelEn),
      strong-text(9.5pt, if row.valueAr == row.valueEn {
        format-lines(row.valueEn)
      } else {
        format-bilingual(row.valueAr, row.valueEn)
      }),
      arabic-text(secondary-text(8.5pt, row.labelAr)),
    )
  },
)

// Centres the table between `head` and `foot`, and reduces its row padding until the three fit one page.
#let draw-body(head: none, rows: (), foot: none) = context {
  let used-height = measure(head + draw-table(rows, 0mm) + foot, width: page.width - 2 * margin.x).height
  let free-height = page.height - margin.top - margin.bottom - used-height
  head
  v(1fr)
  draw-table(rows, calc.max(min-row-padding, calc.min(max-row-padding, free-height / (2 * rows.len() + 2))))
  v(1fr)
  block(breakable: false, foot)
}

#let apply-layout(title: none, body) = {
  set document(title: title, author: "Ministry of Culture and Sports")
  set text(font: (body-font, "Amiri"), fill: rgb("#1D1719"), top-edge: 1.1em, bottom-edge: -0.48em)
  // Otherwise the PDF may be marked right-to-left, and viewers then copy its English words in reverse order.
  set text(lang: "en")
  set par(leading: 0pt, spacing: 0pt)
  set block(spacing: 0pt)
  set align(center)
  set page(
    "a4",
    margin: margin,
    background: draw-frame(),
    header: draw-letterhead(),
    header-ascent: 10mm,
  )
  // Lets a word that is wider than its column break.
  show regex("\S{25,}"): word => word.text.clusters().join(sym.zws)
  body
}
