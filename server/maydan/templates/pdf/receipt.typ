#import "ministry.typ": *

#show: apply-layout.with(title: "Payment receipt " + data.reference)

#draw-body(
  head: draw-title([إيصال دفع], [Payment receipt], data.gatewayRef),
  rows: data.rows,
  foot: pad(y: 5mm, {
    secondary-text(9pt, format-bilingual(data.total.labelAr, data.total.labelEn))
    strong-text(18pt, maroon, format-bilingual(data.total.valueAr, data.total.valueEn))
    v(8mm)
    secondary-text(8pt, format-bilingual(
      [صدر هذا الإيصال إلكترونيًا، ولا يحتاج إلى توقيع أو ختم.],
      [Issued electronically and valid without a signature or stamp.],
    ))
  }),
)
