#import "ministry.typ": *

#let draw-dates() = grid(
  columns: (1fr,) * data.dates.len(),
  ..data.dates.map(row => {
    secondary-text(8pt, format-bilingual(row.labelAr, row.labelEn))
    strong-text(10pt, format-bilingual(row.valueAr, row.valueEn))
  })
)

#let draw-notice(department-name, notice) = {
  strong-text(9pt, maroon, par(department-name))
  secondary-text(8pt, par(notice))
}

#let draw-verification() = grid(
  columns: (1fr, 27mm, 1fr),
  column-gutter: 6mm,
  row-gutter: 3mm,
  align: (left, center, right),
  draw-notice(data.departmentNameEn)[
    Issued electronically and valid without a signature or stamp. Scan the code to verify it.
  ],
  image(bytes(data.qrCodeSvg), width: 100%, alt: "QR code of the verification page"),
  arabic-text(draw-notice(data.departmentNameAr)[
    صدرت هذه الوثيقة إلكترونيًا، ولا تحتاج إلى توقيع أو ختم. امسح الرمز للتحقق منها.
  ]),
  grid.cell(colspan: 3, align: center, strong-text(10pt, data.verifyCode)),
)

#show: apply-layout.with(title: data.serviceNameEn + " " + data.number)

#draw-body(
  head: {
    draw-title(data.serviceNameAr, data.serviceNameEn, data.number)
    if data.isRevoked { strong-text(14pt, maroon, format-bilingual[ملغى][REVOKED]) }
    secondary-text(9pt, format-bilingual[صدر لصالح][Issued to])
    amiri-text(22pt, format-lines(data.holderName))
    v(3mm)
  },
  rows: data.particulars,
  foot: pad(top: 5mm, stack(spacing: 8mm, draw-dates(), draw-verification())),
)
