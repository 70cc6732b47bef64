import { parseBarcode } from './barcode';

test.each([
  ['an EAN-13', '4006381333931', '4006381333931'],
  ['an EAN-8', '96385074', '96385074'],
  ['a UPC-A', '036000291452', '0036000291452'],
  ['a zero-padded UPC-A', '0036000291452', '0036000291452'],
  ['a zero-padded GTIN-14', '04006381333931', '4006381333931'],
  ['a UPC-E of mode 1', '04252614', '0042100005264'],
  ['a UPC-E of mode 3', '01234531', '0012300000451'],
  ['a UPC-E of mode 4', '01234543', '0012340000053'],
  ['a UPC-E of mode 6', '01234565', '0012345000065'],
  ['Arabic-Indic digits with spaces', '٩٦٣٨ ٥٠٧٤', '96385074'],
])('reads %s', (_, text, barcode) => {
  expect(parseBarcode(text)).toEqual({ isValid: true, barcode });
});

test.each([
  ['', 'length'],
  ['123456789', 'length'],
  ['400638133393x', 'length'],
  ['4006381333932', 'checkDigit'],
])('refuses "%s" for its %s', (text, reason) => {
  expect(parseBarcode(text)).toEqual({ isValid: false, reason });
});
