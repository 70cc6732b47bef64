/** Normalized words that are common inside names too, and so label a name only as a field: "Place: ACME". */
export const FIELD_LABELS: ReadonlySet<string> = new Set(
  `details info narration narrative outlet particulars place remarks shop store where
  enseigne libelle lieu magasin
  الاسم البيان التفاصيل المتجر المكان الموقع الوصف مزود`.split(/\s+/),
);
