/** Normalized words that are common inside names too, and so label a name only as a field: "Place: ACME". */
export const FIELD_LABELS: ReadonlySet<string> = new Set(
  `details info narration narrative outlet particulars place remarks shop store where
  enseigne libelle lieu magasin
  الاسم البيان التفاصيل المتجر المكان الموقع الوصف مزود`.split(/\s+/),
);

/** Normalized labels of the free text that a payer adds to a transfer. */
export const MEMO_LABELS: ReadonlySet<string> = new Set(
  `comment description memo message narration narrative note notes purpose ref reference remark remarks
  libelle motif objet
  البيان الغرض الملاحظه الملاحظات الوصف رساله ملاحظه ملاحظات`.split(/\s+/),
);

/** Before a number these words are its label, and elsewhere they can be part of a name. */
export const DOCUMENT_LABELS: ReadonlySet<string> = new Set(
  'booking confirmation invoice order rcpt receipt recu serial slip terminal ticket voucher'.split(' '),
);
